import type { Sender } from '@/domain/alerts/schemas';

import { SenderRefusal, type MessageSender } from './adapters';
import type { Mailer } from './mailer';
import type { Services } from './services';

function emailSender(mailer: Mailer): MessageSender {
  return {
    async send({ to, title, text, link, acknowledge_link: acknowledgeLink }, signal) {
      const parts = [title, acknowledgeLink && `Acknowledge: ${acknowledgeLink}`, text, link];
      try {
        await mailer.send({ to, subject: title, text: `${parts.filter(Boolean).join('\n\n')}\n` }, signal);
      } catch (error) {
        const { response } = error as { response?: string };
        throw response ? new SenderRefusal(response) : error;
      }
    },
  };
}

/** Every way of sending behind one interface. Those that are not set up are undefined. */
export function sendersIn({
  mailer,
  adapters,
}: Pick<Services, 'mailer' | 'adapters'>): Record<Sender, MessageSender | undefined> {
  const { push, ntfy, sms, voice } = adapters;
  return { push: push ?? ntfy, email: mailer && emailSender(mailer), sms, voice };
}

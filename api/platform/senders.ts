import type { Sender } from '@/domain/alerts/schemas';

import type { MessageSender } from './adapters';
import type { Services } from './services';

/** Every way of sending behind one interface. Those that are not set up are undefined. */
export function sendersIn({
  mailer,
  adapters: { push, sms, voice },
}: Services): Record<Sender, MessageSender | undefined> {
  const email: MessageSender | undefined = mailer && {
    send: ({ to, title, text, link }, signal) =>
      mailer.send({ to, subject: title, text: `${title}\n\n${text}\n\n${link}\n` }, signal),
  };
  return { push, email, sms, voice };
}

import type { MessageSender } from '@/api/platform/adapters';
import type { Environment } from '@/api/platform/settings';

import { requesterFrom } from './httpTemplate';

/** Hands each message to the operator's own gateway, as the settings that start with `prefix` describe. */
export function httpSender(environment: Environment, prefix: string): MessageSender {
  const request = requesterFrom(environment, prefix, ['to', 'platform', 'title', 'text', 'link']);
  return {
    async send(message, signal) {
      // A push token is stored as "ios:TOKEN" or "android:TOKEN".
      const [mark = '', platform = ''] = /^(ios|android):/.exec(message.to) ?? [];
      const response = await request({ ...message, to: message.to.slice(mark.length), platform }, signal);
      await response.body?.cancel();
      if (!response.ok) throw new Error(`${prefix}_URL answered ${response.status}`);
    },
  };
}

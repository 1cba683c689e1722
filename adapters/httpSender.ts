import { unescape } from 'node:querystring';

import type { MessageSender } from '@/api/platform/adapters';
import type { Environment } from '@/api/platform/settings';

import { requesterFrom } from './httpTemplate';
import { refusalOf } from './refusals';

const VALUES = ['to', 'platform', 'title', 'text', 'link', 'acknowledge_link', 'severity'] as const;
const CREDENTIAL = /(?:pass|pwd|secret|token|key|auth)[\w-]*"?\s*[=:>]\s*"?(?:Bearer |Basic )?([^&"<\s]+)/gi;

/** Hands each message to the operator's own gateway, as the settings LAPWING_WAY_URL and so on describe. */
export function httpSender(environment: Environment, way: 'push' | 'sms' | 'voice'): MessageSender {
  const prefix = `LAPWING_${way.toUpperCase()}`;
  const request = requesterFrom(environment, prefix, VALUES);
  const settings = ['URL', 'HEADERS', 'BODY'].map((part) => environment[`${prefix}_${part}`]).join('\n');
  const secrets = [...settings.matchAll(CREDENTIAL)].flatMap(([, secret]) => [secret, unescape(secret)]);
  const linkEndsText = way === 'sms' && !/\{\{(acknowledge_)?link\}\}/.test(settings);
  return {
    async send({ acknowledge_link = '', ...message }, signal) {
      // A push token is stored as "ios:TOKEN" or "android:TOKEN".
      const [mark = '', platform = ''] = /^(ios|android):/.exec(message.to) ?? [];
      const text = linkEndsText ? `${message.text}\n${message.link}`.trim() : message.text;
      const to = message.to.slice(mark.length);
      const response = await request({ ...message, to, platform, text, acknowledge_link }, signal);
      if (!response.ok) throw await refusalOf(response, [...secrets, ...linkTokenIn(acknowledge_link)]);
      await response.body?.cancel();
    },
  };
}

/** A gateway that quotes the message would otherwise show one person's link to their colleagues. */
function linkTokenIn(link: string): string[] {
  return link.match(/[\w-]+$/g) ?? [];
}

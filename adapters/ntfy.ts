import * as z from 'zod';

import type { Adapters } from '@/api/platform/adapters';
import { parseEnvironment, type Environment } from '@/api/platform/settings';

import { urlSetting } from './httpTemplate';
import { refusalOf, unreachable } from './refusals';

/** ntfy's priorities run from 1 to 5. A tag that names an emoji is shown as one, before the title. */
const BY_SEVERITY = {
  critical: { priority: 5, tags: ['rotating_light'] },
  warning: { priority: 4, tags: ['warning'] },
  info: { priority: 3, tags: [] },
};

const settingsSchema = z.object({
  LAPWING_NTFY_URL: urlSetting.transform((url) => url.replace(/\/+$/, '')),
  LAPWING_NTFY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be an access token, like tk_…')
    .optional(),
});

/** Publishes to a user's topic on the operator's own ntfy server. */
export function ntfySender(environment: Environment): Adapters['ntfy'] {
  const { LAPWING_NTFY_URL: url, LAPWING_NTFY_TOKEN: token } = parseEnvironment(settingsSchema, environment);
  const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
  return {
    url,
    async send({ to, title, text, link, severity, acknowledge_link: acknowledgeLink }, signal) {
      const acknowledge = { action: 'http', label: 'Acknowledge', method: 'POST', url: acknowledgeLink, clear: true };
      const body = JSON.stringify({
        topic: to,
        title,
        message: text,
        click: link,
        actions: acknowledgeLink ? [acknowledge] : [],
        ...BY_SEVERITY[severity],
      });
      const response = await fetch(`${url}/`, { method: 'POST', headers, body, redirect: 'manual', signal }).catch(
        (error: Error) => Promise.reject(unreachable('LAPWING_NTFY_URL', error)),
      );
      if (!response.ok) throw await refusalOf(response, token ? [token] : []);
      await response.body?.cancel();
    },
  };
}

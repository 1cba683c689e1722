import { hash, randomBytes } from 'node:crypto';

/** The prefix tells people and secret scanners what a leaked string is. */
export const SECRET_PREFIXES = {
  session: 'lws_',
  apiToken: 'lwt_',
  deviceKey: 'lwd_',
  integrationKey: 'lwi_',
  link: 'lwl_',
} as const;

export function newSecret(kind: keyof typeof SECRET_PREFIXES): string {
  return SECRET_PREFIXES[kind] + randomBytes(24).toString('base64url');
}

/** A fast hash is enough, because the secrets are random and long. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

import { attempt } from 'es-toolkit';
import * as z from 'zod';

const APP_SCHEME = 'lapwing://';
export const MAGIC_LINK_MINUTES = 10;

/** A link that carries a one-time token, and the server that issued it. */
export interface TokenLink {
  kind: 'magic' | 'confirm' | 'invite' | 'setup';
  token: string;
  server: string;
}

/** The token follows `#`, which browsers never send, so it stays out of proxy logs. */
export function webLink({ kind, token, server }: TokenLink): string {
  return `${server}/app/${kind}#${token}`;
}

export function phoneLink({ kind, token, server }: TokenLink): string {
  return `${APP_SCHEME}app/${kind}?server=${encodeURIComponent(server)}#${token}`;
}

/** No user name, query or look-alike letters, so the address that is shown is the one that is called. */
const SERVER_URL = /^https?:\/\/([a-z\d._-]+|\[[a-f\d:]+\])(:\d{1,5})?$/;

/** Takes what people paste: a bare host, or the address of any page of the web app. */
export const serverAddressField = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => (text.includes('://') ? text : `https://${text}`).split('/', 3).join('/'))
  .regex(SERVER_URL, 'Enter an address like lapwing.example.com or http://192.168.1.20:8080');

const TOKEN_LINK = /^(\S*)\/app\/(magic|confirm|invite|setup)(?:\?server=([^#]+))?#([\w-]+)$/;

export function parseTokenLink(url: string): TokenLink | undefined {
  const [, origin, kind, named, token] = TOKEN_LINK.exec(url.trim()) ?? [];
  // A web link is for the server that it leads to, whatever its query claims.
  const [, server] = attempt(() =>
    serverAddressField.parse(/^https?:/i.test(origin) ? origin : decodeURIComponent(named ?? '')),
  );
  return server ? { kind: kind as TokenLink['kind'], token, server } : undefined;
}

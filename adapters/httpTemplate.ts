import { escape as escapeMarkup, mapValues } from 'es-toolkit';
import * as z from 'zod';

import { parseEnvironment, type Environment } from '@/api/platform/settings';
import { StartupError } from '@/api/platform/startupError';

import { unreachable } from './refusals';

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

type Escape = (value: string) => string;
export type Requester<Name extends string> = (values: Record<Name, string>, signal: AbortSignal) => Promise<Response>;

/** A header holds one line of ASCII, so anything else goes as an encoded word of RFC 2047. */
const escapeForHeader: Escape = (value) =>
  /^[ -~]*$/.test(value) ? value : `=?UTF-8?B?${Buffer.from(value).toString('base64')}?=`;

const BODY_ESCAPES: [contentType: RegExp, escape: Escape][] = [
  [/json/i, (value) => JSON.stringify(value).slice(1, -1)],
  [/x-www-form-urlencoded/i, encodeURIComponent],
  [/xml/i, escapeMarkup],
  [/text\/plain/i, (value) => value],
];

export const urlSetting = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .regex(/^\w+:\/\/[^/?#@]+([/?#]|$)/, 'cannot hold a login before its host: use an Authorization header')
  .regex(/^\w+:\/\/[^/?#{]+([/?#]|$)/, 'cannot have a placeholder in its host');

const headersSetting = z.string().transform((text, context) => {
  try {
    return Object.fromEntries(new Headers(z.record(z.string(), z.string()).parse(JSON.parse(text))));
  } catch {
    context.addIssue('must be a JSON object of headers, like {"Authorization": "Bearer TOKEN"}');
    return z.NEVER;
  }
});

function readSetting<Value>(environment: Environment, name: string, schema: z.ZodType<Value>): Value {
  return parseEnvironment(z.object({ [name]: schema }), environment)[name];
}

/** The request that PREFIX_URL, _METHOD, _HEADERS and _BODY describe. A mistake in them stops the server's start. */
export function requesterFrom<Name extends string>(
  environment: Environment,
  prefix: string,
  names: readonly Name[],
): Requester<Name> {
  const url = readSetting(environment, `${prefix}_URL`, urlSetting);
  const body = readSetting(environment, `${prefix}_BODY`, z.string().optional());
  const methods = body ? ['POST', 'PUT'] : ['GET', 'POST', 'PUT'];
  const method = readSetting(
    environment,
    `${prefix}_METHOD`,
    z.enum(methods, `must be ${methods.join(' or ')}`).default(methods[0]),
  );
  const headers: Record<string, string> = {
    ...(body && { 'content-type': 'application/json' }),
    ...readSetting(environment, `${prefix}_HEADERS`, headersSetting.optional()),
  };
  const escapeForBody = BODY_ESCAPES.find(([type]) => type.test(headers['content-type'] ?? 'text/plain'))?.[1];
  if (!escapeForBody)
    throw new StartupError(`${prefix}_HEADERS must give a Content-Type of JSON, a form, XML or text/plain.`);
  for (const setting of ['URL', 'HEADERS', 'BODY'].map((part) => `${prefix}_${part}`)) {
    for (const [placeholder, name] of environment[setting]?.matchAll(PLACEHOLDER) ?? []) {
      if (!names.includes(name as Name))
        throw new StartupError(`${setting} has ${placeholder}, but can use only ${names.join(', ')}.`);
    }
  }

  return (values, signal) => {
    const fill = (template: string, escape: Escape): string =>
      template.replace(PLACEHOLDER, (_match, name: Name) => escape(values[name].toWellFormed()));
    return fetch(fill(url, encodeURIComponent), {
      method,
      headers: mapValues(headers, (value) => fill(value, escapeForHeader)),
      body: body && fill(body, escapeForBody),
      redirect: 'manual',
      signal,
    }).catch((error: Error) => Promise.reject(unreachable(`${prefix}_URL`, error)));
  };
}

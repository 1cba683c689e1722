import * as z from 'zod';

import { defineCall } from '../call';
import { idField, nameField, pageOf, pageQuery, timeField } from '../fields';

const keySchema = z.object({ id: idField, name: nameField, created_at: timeField });
export type NamedKey = z.infer<typeof keySchema>;

function keyCalls(resource: 'integration-keys' | 'api-tokens', noun: string, secretField: 'key' | 'token') {
  const shared = { access: 'admin', topics: [resource] } as const;
  const [all, one] = [`/${resource}`, `/${resource}/:id`] as const;
  return {
    noun,
    secretField,
    create: defineCall({
      ...shared,
      method: 'POST',
      path: all,
      summary: `Make an ${noun}, shown only in this answer as "${secretField}"`,
      body: z.object({ id: idField.optional(), name: nameField }),
      response: keySchema.extend({ key: z.string().optional(), token: z.string().optional() }),
      secrets: [secretField],
    }),
    list: defineCall({
      ...shared,
      method: 'GET',
      path: all,
      summary: `List ${noun}s`,
      query: pageQuery,
      response: pageOf(keySchema),
    }),
    get: defineCall({ ...shared, method: 'GET', path: one, summary: `Read an ${noun}'s name`, response: keySchema }),
    rename: defineCall({
      ...shared,
      method: 'PATCH',
      path: one,
      summary: `Rename an ${noun}`,
      body: z.object({ name: nameField }),
      response: keySchema,
    }),
    revoke: defineCall({ ...shared, method: 'DELETE', path: one, summary: `Revoke an ${noun} at once` }),
  };
}
export type KeyCalls = ReturnType<typeof keyCalls>;

/** Lets a LoRaWAN server post uplinks for the organisation's own devices, and nothing else. */
export const integrationKeyCalls = keyCalls('integration-keys', 'integration key', 'key');
/** Reads what a viewer of all sites reads. */
export const apiTokenCalls = keyCalls('api-tokens', 'API token', 'token');

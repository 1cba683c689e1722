import * as z from 'zod';

import { emailField, idField, nameField, timeField, timeZoneField } from '../fields';
import { UNIT_SYSTEMS } from '../measures/units';
import { ROLES } from './roles';

export const passwordField = z.string().min(8, 'Use at least 8 characters').max(200, 'Use at most 200 characters');

export const CODE_DIGITS = 8;

export const typedCodeSchema = z.object({
  email: emailField,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email`),
});

export const preferencesSchema = z.object({
  units: z.enum(UNIT_SYSTEMS),
  push: z.boolean(),
  email: z.boolean(),
  sms: z.boolean(),
  voice: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export const DEFAULT_PREFERENCES: Preferences = { units: 'metric', push: true, email: true, sms: true, voice: true };

export const userSchema = z.object({
  id: idField,
  email: emailField,
  pending_email: emailField.nullable().describe('A new address whose link has not been opened yet'),
  display_name: nameField,
  phone: z.string().nullable(),
  push_tokens: z.array(z.string()),
  preferences: preferencesSchema,
  email_confirmed: z.boolean(),
  must_set_password: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const orgSchema = z.object({ id: idField, name: nameField, timezone: timeZoneField, created_at: timeField });
export type Org = z.infer<typeof orgSchema>;

export const ownMembershipSchema = z.object({
  id: idField,
  org_id: idField,
  org_name: z.string(),
  timezone: z.string(),
  role: z.enum(ROLES),
});
export type OwnMembership = z.infer<typeof ownMembershipSchema>;

export const meSchema = z.object({
  user: userSchema,
  memberships: z.array(ownMembershipSchema),
  may_create_orgs: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const signInSchema = z.object({
  id: z.string(),
  client: z.string().describe('As in "Firefox on Windows"'),
  mobile: z.boolean(),
  current: z.boolean().describe('Whether this call was made with it'),
  gets_push: z.boolean(),
  created_at: timeField,
  last_used_at: timeField.describe('Noted once a day'),
});
export type SignIn = z.infer<typeof signInSchema>;

export const serverInfoSchema = z.object({
  product: z.literal('lapwing'),
  version: z.string(),
  public_url: z.string(),
  signup: z.enum(['open', 'invite']),
  privacy_url: z.string().nullable(),
  senders: z.object({ push: z.boolean(), email: z.boolean(), sms: z.boolean(), voice: z.boolean() }),
  mqtt: z.object({ port: z.number(), tls: z.boolean() }).optional().describe('Where devices may publish, if anywhere'),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

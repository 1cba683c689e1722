import * as z from 'zod';

import { ROLES } from '../accounts/roles';
import { emailField, idField, idListField, pageQuery, textField, timeField } from '../fields';

/** How long an invitation or a share code can be accepted. */
export const OFFER_DAYS = 14;

export const searchQuery = pageQuery.extend({ q: textField(254).optional() });
export type SearchQuery = z.output<typeof searchQuery>;

export const siteAccessField = z.union([z.literal('all'), idListField], 'Give a list of site ids, or "all"');
export type SiteAccess = z.infer<typeof siteAccessField>;

export const memberSchema = z.object({
  id: idField,
  org_id: idField,
  user_id: idField.nullable(),
  role: z.enum(ROLES),
  site_ids: siteAccessField,
  status: z.enum(['invited', 'active']),
  invited_email: emailField,
  invite_expires_at: timeField.nullable(),
  email: emailField.describe('That of the account which accepted, which need not be the invited one'),
  display_name: z.string().nullable(),
  has_phone: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const invitedSchema = memberSchema.extend({
  invite_token: z.string(),
  invite_url: z.string(),
  emailed: z.boolean().optional().describe('Unless true, the admin has to pass the link on'),
});
export type Invited = z.infer<typeof invitedSchema>;

export const invitationSchema = z.object({
  org_name: z.string(),
  role: z.enum(ROLES),
  invited_email: emailField,
  invited_by: z.string().nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const shareSchema = z.object({
  id: idField,
  site_id: idField,
  site_name: z.string(),
  from_org_id: idField,
  from_org_name: z.string(),
  to_org_id: idField.nullable().describe('Null until the code is accepted'),
  to_org_name: z.string().nullable(),
  access: z.literal('read'),
  code_expires_at: timeField.nullable(),
});
export type Share = z.infer<typeof shareSchema>;

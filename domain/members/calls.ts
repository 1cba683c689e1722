import * as z from 'zod';

import { ROLES } from '../accounts/roles';
import { defineCall } from '../call';
import { emailField, idField, pageOf, textField } from '../fields';
import { listChangeOf } from '../patches';
import { invitationSchema, invitedSchema, memberSchema, searchQuery, siteAccessField } from './schemas';

const topics = ['members'];
const secrets = ['invite_token', 'invite_url'];

const accessFields = z.object({
  role: z.enum(ROLES),
  site_ids: siteAccessField.optional().describe('Needed for a viewer. Other roles see every site'),
});
const siteAccessOrChange = z.union(
  [siteAccessField, listChangeOf(idField)],
  'Give a list of site ids, "all", or those to add and remove',
);
const tokenBody = z.object({ token: textField(200) });

export const inviteMember = defineCall({
  method: 'POST',
  path: '/members',
  summary: 'Invite someone with a role',
  access: 'admin',
  body: accessFields.extend({ id: idField.optional(), email: emailField }),
  response: invitedSchema,
  topics,
  secrets,
});

export const resendInvitation = defineCall({
  method: 'POST',
  path: '/members/:id/resend',
  summary: 'Send a new invitation link, which replaces the last',
  access: 'admin',
  response: invitedSchema,
  topics,
  secrets,
});

export const listMembers = defineCall({
  method: 'GET',
  path: '/members',
  summary: 'List the members and open invitations',
  access: 'operator',
  query: searchQuery,
  response: pageOf(memberSchema),
  topics,
});

export const getMember = defineCall({
  method: 'GET',
  path: '/members/:id',
  summary: 'Read a member or an invitation',
  access: 'operator',
  response: memberSchema,
  topics,
});

export const updateMember = defineCall({
  method: 'PATCH',
  path: '/members/:id',
  summary: "Change a role, or a viewer's sites",
  access: 'admin',
  body: accessFields.extend({ site_ids: siteAccessOrChange }).partial(),
  response: memberSchema,
  topics,
});

export const removeMember = defineCall({
  method: 'DELETE',
  path: '/members/:id',
  summary: 'Remove a member or withdraw an invitation',
  access: 'admin',
  topics,
});

export const leaveOrg = defineCall({
  method: 'POST',
  path: '/orgs/:id/leave',
  summary: 'Give up your own membership',
  access: 'user',
  topics: ['me'],
});

export const previewInvitation = defineCall({
  method: 'POST',
  path: '/invites/preview',
  summary: 'Read what an invitation offers, without using it',
  access: 'public',
  body: tokenBody,
  response: invitationSchema,
});

export const acceptInvitation = defineCall({
  method: 'POST',
  path: '/invites/accept',
  summary: 'Join an organisation with the token of an invitation',
  access: 'user',
  body: tokenBody,
  response: memberSchema,
  topics: ['me'],
});

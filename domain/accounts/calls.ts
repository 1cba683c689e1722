import * as z from 'zod';

import { defineCall } from '../call';
import { emailField, idField, nameField, pageOf, pageQuery, textField, timeZoneField } from '../fields';
import {
  meSchema,
  orgSchema,
  passwordField,
  preferencesSchema,
  serverInfoSchema,
  signedInSchema,
  typedCodeSchema,
  userSchema,
} from './schemas';

export const getServerInfo = defineCall({
  method: 'GET',
  path: '/server',
  summary: 'Describe this server and the senders that it has set up',
  access: 'public',
  response: serverInfoSchema,
});

export const signUp = defineCall({
  method: 'POST',
  path: '/auth/signup',
  summary: 'Create an account',
  access: 'public',
  body: z.object({
    email: emailField,
    password: passwordField,
    display_name: textField(120).optional(),
    invite_token: textField(200).optional(),
  }),
  response: signedInSchema,
});

export const logIn = defineCall({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in with a password',
  access: 'public',
  body: z.object({ email: emailField, password: z.string().min(1, 'Enter your password').max(200) }),
  response: signedInSchema,
});

export const requestMagicLink = defineCall({
  method: 'POST',
  path: '/auth/magic-link',
  summary: 'Email a sign-in link and a code',
  access: 'public',
  body: z.object({
    email: emailField,
    reset_password: z.boolean().optional().describe('Using the link then also ends the password and other sign-ins'),
  }),
});

export const redeemMagicLink = defineCall({
  method: 'POST',
  path: '/auth/magic-link/redeem',
  summary: 'Sign in with the token of a link, or with its code',
  access: 'public',
  body: z.union([z.object({ token: textField(200) }), typedCodeSchema]),
  response: signedInSchema,
});

export const confirmEmail = defineCall({
  method: 'POST',
  path: '/auth/confirm',
  summary: 'Confirm the address of the signed-in account',
  access: 'user',
  body: z.object({ token: textField(200) }),
  topics: ['me'],
});

export const resendConfirmation = defineCall({
  method: 'POST',
  path: '/auth/confirm/resend',
  summary: 'Email a new link that confirms the address',
  access: 'user',
});

export const logOut = defineCall({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this sign-in and forget its push token',
  access: 'user',
});

export const changePassword = defineCall({
  method: 'POST',
  path: '/auth/password',
  summary: 'Change the password and sign out everywhere else',
  access: 'user',
  body: z.object({ current_password: z.string().max(200).optional(), new_password: passwordField }),
  topics: ['me'],
});

export const getMe = defineCall({
  method: 'GET',
  path: '/me',
  summary: 'Read the signed-in user and their memberships',
  access: 'user',
  response: meSchema,
  topics: ['me'],
});

export const updateMe = defineCall({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the profile or preferences',
  access: 'user',
  body: userSchema
    .pick({ display_name: true, phone: true })
    .extend({ preferences: preferencesSchema.partial() })
    .partial(),
  response: userSchema,
  topics: ['me'],
});

export const setPushToken = defineCall({
  method: 'PUT',
  path: '/me/push-token',
  summary: 'Register the push token of the phone that holds this sign-in',
  access: 'user',
  body: z.object({ token: textField(2000).min(1).nullable() }),
  topics: ['me'],
});

const orgFields = z.object({ name: nameField, timezone: timeZoneField });

export const createOrg = defineCall({
  method: 'POST',
  path: '/orgs',
  summary: 'Create an organisation and become its admin',
  access: 'user',
  body: orgFields.extend({ id: idField.optional() }),
  response: orgSchema,
  topics: ['me'],
});

export const listOrgs = defineCall({
  method: 'GET',
  path: '/orgs',
  summary: 'List the organisations of the signed-in user',
  access: 'user',
  query: pageQuery,
  response: pageOf(orgSchema),
  topics: ['me'],
});

export const getOrg = defineCall({
  method: 'GET',
  path: '/orgs/:id',
  summary: 'Read an organisation of the signed-in user',
  access: 'user',
  response: orgSchema,
  topics: ['me'],
});

export const updateOrg = defineCall({
  method: 'PATCH',
  path: '/orgs/:id',
  summary: 'Rename the organisation or change its time zone',
  access: 'admin',
  body: orgFields.partial(),
  response: orgSchema,
  topics: ['me'],
});

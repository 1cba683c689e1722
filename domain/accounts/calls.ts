import * as z from 'zod';

import { defineCall } from '../call';
import { emailField, idField, nameField, pageOf, pageQuery, textField, timeZoneField } from '../fields';
import {
  meSchema,
  orgSchema,
  passwordField,
  serverInfoSchema,
  signedInSchema,
  signInSchema,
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
    setup_token: textField(200)
      .optional()
      .describe('For the first account: what follows # in the link that the server prints'),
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
  summary: 'Confirm the address, or the new address, of the signed-in account',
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

const currentPasswordField = z.string().max(200).optional();

export const changePassword = defineCall({
  method: 'POST',
  path: '/auth/password',
  summary: 'Change the password and sign out everywhere else',
  access: 'user',
  body: z.object({ current_password: currentPasswordField, new_password: passwordField }),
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

export const setPushToken = defineCall({
  method: 'PUT',
  path: '/me/push-token',
  summary: 'Register the push token of the phone that holds this sign-in',
  access: 'user',
  body: z.object({ token: textField(2000).min(1).nullable() }),
  topics: ['me'],
});

export const changeEmail = defineCall({
  method: 'POST',
  path: '/me/email',
  summary: 'Change the address: when the link sent to the new one is opened, or at once on a server without mail',
  access: 'user',
  body: z.object({ email: emailField, password: currentPasswordField }),
  response: userSchema,
  topics: ['me'],
});

export const deleteAccount = defineCall({
  method: 'POST',
  path: '/me/delete',
  summary: "Delete the account for good, unless it is an organisation's only admin",
  access: 'user',
  body: z.object({ password: currentPasswordField }),
});

export const listSignIns = defineCall({
  method: 'GET',
  path: '/me/sign-ins',
  summary: 'List the phones and browsers that are signed in to the account',
  access: 'user',
  query: pageQuery,
  response: pageOf(signInSchema),
  topics: ['sign-ins'],
});

export const deleteSignIn = defineCall({
  method: 'DELETE',
  path: '/me/sign-ins/:id',
  summary: 'End a sign-in and forget its push token',
  access: 'user',
  topics: ['sign-ins', 'me'],
});

export const listOrgsInAlarm = defineCall({
  method: 'GET',
  path: '/me/alarms',
  summary: "Count the devices in alarm in each of the user's organisations that has any",
  access: 'user',
  response: z.object({ items: z.array(z.object({ org_id: idField, devices: z.int() })) }),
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

export const deleteOrg = defineCall({
  method: 'DELETE',
  path: '/orgs/:id',
  summary: 'Delete the organisation for good, with its sites, devices and readings',
  access: 'admin',
  query: z.object({ name: nameField.describe("The organisation's name, to show that this is meant") }),
  topics: ['me'],
});

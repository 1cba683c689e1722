// Apart from the other calls, so that the world's phone numbering plans are no part of the web app's first download.

import { isPossiblePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as z from 'zod';

import { defineCall } from '../call';
import { preferencesSchema, userSchema } from './schemas';

/** Stored as E.164, which drops a trunk prefix such as the (0) of +44 (0)7700 900123. */
const phoneField = z
  .string()
  .overwrite((typed) => parsePhoneNumberFromString(typed)?.number ?? typed)
  .refine(
    (phone) => isPossiblePhoneNumber(phone),
    'Enter the whole number with + and its country code, like +64 21 555 0100',
  );

/** As a form holds it, where an empty text means no number. */
export const optionalPhoneField = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(phoneField.nullable());

export const updateMe = defineCall({
  method: 'PATCH',
  path: '/me',
  summary: 'Change the profile or preferences',
  access: 'user',
  body: userSchema
    .pick({ display_name: true })
    .extend({ phone: phoneField.nullable(), preferences: preferencesSchema.partial() })
    .partial(),
  response: userSchema,
  topics: ['me'],
});

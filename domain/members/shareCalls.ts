import * as z from 'zod';

import { defineCall } from '../call';
import { idField, pageOf, textField } from '../fields';
import { searchQuery, shareSchema } from './schemas';

const topics = ['shares'];

export const offerShare = defineCall({
  method: 'POST',
  path: '/shares',
  summary: 'Make a code that gives one other organisation a site to read',
  access: 'admin',
  body: z.object({ id: idField.optional(), site_id: idField }),
  response: shareSchema.extend({ code: z.string() }),
  topics,
  secrets: ['code'],
});

export const acceptShare = defineCall({
  method: 'POST',
  path: '/shares/accept',
  summary: "Accept another organisation's site by its code",
  access: 'admin',
  body: z.object({ code: textField(60).min(1, 'Enter the code') }),
  response: shareSchema,
  topics,
});

export const listShares = defineCall({
  method: 'GET',
  path: '/shares',
  summary: 'List the shares that the organisation gives and receives',
  access: 'admin',
  query: searchQuery,
  response: pageOf(shareSchema),
  topics,
});

export const getShare = defineCall({
  method: 'GET',
  path: '/shares/:id',
  summary: 'Read a share',
  access: 'admin',
  response: shareSchema,
  topics,
});

export const endShare = defineCall({
  method: 'DELETE',
  path: '/shares/:id',
  summary: 'End a share, from either side, or withdraw its code',
  access: 'admin',
  topics,
});

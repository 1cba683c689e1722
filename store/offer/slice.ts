import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RuleEdit } from '@/domain/alerts/bulkCalls';
import type { Answer } from '@/domain/devices/questions';
import type { ChannelEdit } from '@/domain/devices/sharedEdits';

import { orgChosen, signedOut } from '../session/slice';

export type RepeatableEdit =
  | { kind: 'channels'; edits: ChannelEdit[] }
  | { kind: 'field'; label: string; answer: Answer }
  | { kind: 'rule'; id: string; name: string; edit?: RuleEdit };

/** An edit of one device, and the others of its template that could take it too. */
export interface Offer {
  edit: RepeatableEdit;
  deviceName: string;
  siteId: string;
  ids: string[];
  idsAtSite: string[];
}

export const offerSlice = createSlice({
  name: 'offer',
  initialState: null as Offer | null,
  reducers: {
    offerMade: (_offer, { payload }: PayloadAction<Offer>) => payload,
    offerClosed: () => null,
  },
  extraReducers: (builder) => builder.addCase(orgChosen, () => null).addCase(signedOut, () => null),
});
export const { offerMade, offerClosed } = offerSlice.actions;

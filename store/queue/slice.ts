import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Call } from '@/domain/call';

import type { Edit } from '../estate/replica';
import type { Owner } from '../storage/cache';
import type { ListedEdit } from './edits';

/** Stored on the phone, so its fields are part of the data format. */
export interface QueuedWrite extends Owner {
  /** Also the idempotency key. */
  id: string;
  /** Sorts the writes in the order in which they were made. */
  order: number;
  /** What the user did, as in "Acknowledge Frost risk". */
  label: string;
  method: Call['method'];
  url: string;
  body?: unknown;
  topics: string[];
  /** How things look once the write has gone through. */
  edits: (Edit | ListedEdit)[];
  /** The server answered with a fault of its own. The write is tried again until it passes or the user discards it. */
  serverFailed?: boolean;
  /** Why the server refused. A refused write is no longer sent, and is kept only until the user has seen it. */
  refusal?: string;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { writes: [] as QueuedWrite[] },
  reducers: {
    writeQueued: (state, { payload }: PayloadAction<QueuedWrite>) => void state.writes.push(payload),
    writeRefused: (state, { payload }: PayloadAction<{ id: string; refusal: string }>) => {
      Object.assign(state.writes.find(({ id }) => id === payload.id) ?? {}, payload);
    },
    writeFailed: (state, { payload }: PayloadAction<string>) => {
      Object.assign(state.writes.find(({ id }) => id === payload) ?? {}, { serverFailed: true });
    },
    writesRemoved: (state, { payload }: PayloadAction<string[]>) => {
      state.writes = state.writes.filter(({ id }) => !payload.includes(id));
    },
  },
});
export const { writeQueued, writeRefused, writeFailed, writesRemoved } = queueSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Call } from '@/domain/call';

import type { Edit } from '../estate/replica';
import type { Owner } from '../storage/kept';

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
  /** How the estate looks once the write has gone through. */
  edits: Edit[];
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
    writesRemoved: (state, { payload }: PayloadAction<string[]>) => {
      state.writes = state.writes.filter(({ id }) => !payload.includes(id));
    },
  },
});
export const { writeQueued, writeRefused, writesRemoved } = queueSlice.actions;

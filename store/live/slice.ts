import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `reconnecting` means that the server may be reachable but changes are not arriving. */
export type LinkStatus = 'connecting' | 'live' | 'reconnecting' | 'offline';

export interface ConnectionState {
  status: LinkStatus;
  /** When the estate was last known to be current. It is not kept up while live. */
  asOf: number | null;
  /** Values come after the statuses, and in low-data mode only some do. While this is false, each shows its age. */
  valuesCurrent: boolean;
}

const initialState: ConnectionState = { status: 'connecting', asOf: null, valuesCurrent: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (state, { payload }: PayloadAction<Partial<ConnectionState>>) =>
      void Object.assign(state, payload),
  },
});
export const { connectionChanged } = connectionSlice.actions;

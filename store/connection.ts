import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `reconnecting` means that the server may be reachable but changes are not arriving. */
export type LinkStatus = 'connecting' | 'live' | 'reconnecting' | 'offline';

export interface ConnectionState {
  status: LinkStatus;
  /** When the estate was last known to be current. It is not kept up while live. */
  asOf: number | null;
}

const initialState: ConnectionState = { status: 'connecting', asOf: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (state, { payload }: PayloadAction<Partial<ConnectionState>>) =>
      void Object.assign(state, payload),
  },
});
export const { connectionChanged } = connectionSlice.actions;

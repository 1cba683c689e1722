import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '@/domain/accounts/schemas';

export interface SessionState {
  /** Empty on the web, where the app is served by its server. */
  serverUrl: string;
  me: Me | null;
  orgId: string | null;
}

const initialState: SessionState = { serverUrl: '', me: null, orgId: null };

function adopt(state: SessionState, me: Me): void {
  state.me = me;
  if (!me.memberships.some(({ org_id: orgId }) => orgId === state.orgId))
    state.orgId = me.memberships[0]?.org_id ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverChosen: (state, { payload }: PayloadAction<string>) => {
      state.serverUrl = payload;
    },
    signedIn: (state, { payload }: PayloadAction<{ token: string; me: Me }>) => adopt(state, payload.me),
    meLoaded: (state, { payload }: PayloadAction<Me>) => adopt(state, payload),
    orgChosen: (state, { payload }: PayloadAction<string>) => {
      state.orgId = payload;
    },
    signedOut: (state) => {
      state.me = null;
    },
  },
});
export const { serverChosen, signedIn, meLoaded, orgChosen, signedOut } = sessionSlice.actions;

/** Apart from the session, because it is kept in secure storage. */
export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState: { token: null as string | null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.token = payload.token;
      })
      .addCase(signedOut, (state) => {
        state.token = null;
      }),
});

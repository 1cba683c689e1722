import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Camera, SavedView } from '@/domain/map/views';

import { meLoaded, signedOut } from '../session/slice';

/** What the map remembers of one user in one organisation. */
export interface MapMemory extends Pick<SavedView, 'filters' | 'quantity'> {
  camera: Camera | null;
  /** A viewer's saved views, since viewers create nothing on the server. */
  localViews: SavedView[];
}

export const NOTHING_REMEMBERED: MapMemory = { camera: null, filters: {}, quantity: null, localViews: [] };

export const mapSlice = createSlice({
  name: 'map',
  initialState: { byOwner: {} as Record<string, MapMemory | undefined> },
  reducers: {
    mapRemembered({ byOwner }, { payload }: PayloadAction<{ owner: string; changes: Partial<MapMemory> }>) {
      byOwner[payload.owner] = { ...NOTHING_REMEMBERED, ...byOwner[payload.owner], ...payload.changes };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, (state) => {
        state.byOwner = {};
      })
      .addCase(meLoaded, ({ byOwner }, { payload: { memberships } }) => {
        for (const owner of Object.keys(byOwner)) {
          if (!memberships.some(({ org_id: orgId }) => owner.endsWith(orgId))) delete byOwner[owner];
        }
      }),
});
export const { mapRemembered } = mapSlice.actions;

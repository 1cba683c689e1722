import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Camera, SavedView } from '@/domain/map/views';

import { signedOut } from '../session';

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
  extraReducers: (builder) => builder.addCase(signedOut, (state) => void (state.byOwner = {})),
});
export const { mapRemembered } = mapSlice.actions;

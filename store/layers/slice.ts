import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { xor } from 'es-toolkit';

/** Layers are on unless they were switched off on this phone, so a new one shows by itself. */
export const layersSlice = createSlice({
  name: 'layers',
  initialState: { hiddenIds: [] as string[] },
  reducers: {
    layerToggled(state, { payload: id }: PayloadAction<string>) {
      state.hiddenIds = xor(state.hiddenIds, [id]);
    },
  },
});
export const { layerToggled } = layersSlice.actions;

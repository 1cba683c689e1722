import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemeName } from '@/constants/theme';

/** Settings of this phone or browser. Those that follow the user are in their profile. */
export interface LocalSettings {
  theme: ThemeName | 'system';
  lowData: boolean;
  /** Night watch is open. After a restart it asks for its sound test again. */
  nightWatch?: boolean;
}

const initialState: LocalSettings = { theme: 'system', lowData: false };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<LocalSettings>>) => void Object.assign(state, payload),
  },
});
export const { settingsChanged } = settingsSlice.actions;

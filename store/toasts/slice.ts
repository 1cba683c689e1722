import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { Tone } from '@/constants/theme';

import { orgChosen, signedOut } from '../session/slice';

const MOST_TOASTS = 3;

export interface Toast {
  id: string;
  text: string;
  tone: Tone;
}

export const toastsSlice = createSlice({
  name: 'toasts',
  initialState: [] as Toast[],
  reducers: {
    toastShown: {
      prepare: (text: string, tone: Tone = 'ok') => ({ payload: { id: nanoid(), text, tone } }),
      reducer: (toasts, { payload }: PayloadAction<Toast>) =>
        [...toasts.filter(({ text }) => text !== payload.text), payload].slice(-MOST_TOASTS),
    },
    toastDismissed: (toasts, { payload }: PayloadAction<string>) => toasts.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) => builder.addCase(orgChosen, () => []).addCase(signedOut, () => []),
});
export const { toastShown, toastDismissed } = toastsSlice.actions;

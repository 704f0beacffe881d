import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that belong to this device. Teaching adjustments belong to the account, in its profile. */
export interface Settings {
  theme: 'dark' | 'light';
  textScale: number;
  /** Null follows the device's own setting. */
  reducedMotion: boolean | null;
  speechRate: number;
  reminders: boolean;
}

const initialState: Settings = {
  theme: 'dark',
  textScale: 1,
  reducedMotion: null,
  speechRate: 1,
  reminders: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

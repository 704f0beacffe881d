import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Display } from '@stepwell/domain/profile/display';

/** What this device shows, even with nobody signed in. Teaching adjustments are in the account's profile. */
export interface Settings extends Required<Display> {
  speechRate: number;
  reminders: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'dark',
  textScale: 1,
  reducedMotion: null,
  speechRate: 1,
  reminders: true,
};

const IN_PROFILE: Record<keyof Display, true> = { theme: true, textScale: true, reducedMotion: true };

/** The settings that follow the account, without any that are as they were `before`. */
export const displayIn = (settings: Partial<Settings>, before: Display = {}): Display =>
  Object.fromEntries(
    Object.entries(settings).filter(
      ([name, value]) => name in IN_PROFILE && value !== before[name as keyof Display],
    ),
  );

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
    displayFollowed: (state, { payload }: PayloadAction<Display>) => void Object.assign(state, payload),
  },
});

export const { settingsChanged, displayFollowed } = settingsSlice.actions;

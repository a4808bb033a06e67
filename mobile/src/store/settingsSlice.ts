import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SettingsState {
  /** The device calendar that to-dos go to. */
  calendarId: string | null;
}

const initialState: SettingsState = { calendarId: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    calendarChosen(state, { payload }: PayloadAction<string | null>) {
      state.calendarId = payload;
    },
  },
});

export const { calendarChosen } = settingsSlice.actions;

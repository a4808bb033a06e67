import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActiveRecording } from '../audio/recorderController';

/** Time and level are not here: they change ten times a second, and only the bar shows them. */
const initialState: { active: ActiveRecording | null } = { active: null };

export const recorderSlice = createSlice({
  name: 'recorder',
  initialState,
  reducers: {
    recorderChanged(state, { payload }: PayloadAction<ActiveRecording | null>) {
      state.active = payload;
    },
  },
});

export const { recorderChanged } = recorderSlice.actions;

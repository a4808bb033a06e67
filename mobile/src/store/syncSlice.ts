import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../sync/types';
import { signedOut } from './accountSlice';

interface SyncState {
  status: SyncStatus;
  /** Uploads and downloads under way, from 0 to 1, by record id. */
  transfers: Record<string, number>;
}

const initialState: SyncState = { status: { reachable: true, catchingUp: null }, transfers: {} };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    statusChanged(state, { payload }: PayloadAction<SyncStatus>) {
      state.status = payload;
    },
    transferMoved(state, { payload }: PayloadAction<{ recordId: string; fraction: number | null }>) {
      if (payload.fraction === null) delete state.transfers[payload.recordId];
      else state.transfers[payload.recordId] = payload.fraction;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { statusChanged, transferMoved } = syncSlice.actions;

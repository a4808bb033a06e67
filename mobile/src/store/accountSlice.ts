import type { AccountUser } from '@class-notes/shared/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Why the sign-in screen is showing, when the user did not ask for it. */
export type SignOutReason = 'expired' | 'account-deleted';

interface AccountState {
  /** The address typed on a phone. A browser talks to the server that served it. */
  serverUrl: string | null;
  /** The last account that signed in. It stays after the token expires, and so does its data. */
  user: AccountUser | null;
  signedIn: boolean;
  signOutReason: SignOutReason | null;
}

const initialState: AccountState = { serverUrl: null, user: null, signedIn: false, signOutReason: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    serverChosen(state, { payload }: PayloadAction<string | null>) {
      state.serverUrl = payload;
    },
    signedIn(state, { payload }: PayloadAction<AccountUser>) {
      return { ...state, user: payload, signedIn: true, signOutReason: null };
    },
    signedOut(state, { payload }: PayloadAction<SignOutReason | null>) {
      return {
        ...state,
        user: payload === 'expired' ? state.user : null,
        signedIn: false,
        signOutReason: payload,
      };
    },
  },
});

export const { serverChosen, signedIn, signedOut } = accountSlice.actions;

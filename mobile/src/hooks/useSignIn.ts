import type { Credentials, ServerInfo } from '@class-notes/shared/accounts';
import { useDispatch } from 'react-redux';
import { storageNameOf } from '../account/deviceAccount';
import { createApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { Refusal } from '../db/refusal';
import { host } from '../platform/host';
import { tokenStore } from '../platform/tokenStore';
import { serverChosen, signedIn } from '../store/accountSlice';
import { useAppSelector } from '../store/hooks';

export function useChosenServer(): string | null {
  return useAppSelector((state) => host.ownServerUrl ?? state.account.serverUrl);
}

/** Checks that a Class Notes server answers at the address, and remembers it. */
export function useServerChoice(): (serverUrl: string) => Promise<void> {
  const dispatch = useDispatch();
  return async (serverUrl) => {
    await createApiClient({ serverUrl })
      .info()
      .catch((error: unknown) => {
        const hasAnswered = error instanceof ApiError && error.status !== null;
        throw new Refusal(hasAnswered ? 'serverNotOurs' : 'serverUnreachable', { serverUrl });
      });
    dispatch(serverChosen(serverUrl));
  };
}

interface SignInCalls {
  enter(way: 'signIn' | 'signUp', credentials: Credentials): Promise<void>;
  /** Resolves to what the server offers, since one without mail sends nothing. */
  askForReset(email: string): Promise<ServerInfo>;
  setNewPassword(token: string, password: string): Promise<void>;
}

export function useSignIn(): SignInCalls {
  const dispatch = useDispatch();
  const serverUrl = useChosenServer() ?? '';
  const api = createApiClient({ serverUrl });
  return {
    async enter(way, credentials) {
      const { token, user } = await api[way](credentials);
      await tokenStore.write(storageNameOf(serverUrl, user), token);
      dispatch(signedIn(user));
    },
    async askForReset(email) {
      const info = await api.info();
      if (info.sendsMail) await api.requestReset(email);
      return info;
    },
    setNewPassword: (token, password) => api.confirmReset(token, password),
  };
}

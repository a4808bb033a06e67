import {
  serverInfoSchema,
  signedInSchema,
  storageUseSchema,
  type Credentials,
  type ServerInfo,
  type SignedIn,
  type StorageUse,
} from '@class-notes/shared/accounts';
import {
  pullReplySchema,
  pushReplySchema,
  type PullQuery,
  type PullReply,
  type PushOp,
  type PushQuery,
  type PushReply,
} from '@class-notes/shared/sync';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { errorOfReply, noReply } from './apiError';
import { guardAgainstStall, SYSTEM_TIMERS, type Timers } from './stallGuard';

const CALL_STALL_MS = 20_000;
const nothingSchema = z.unknown().transform((): void => undefined);

export interface ApiOptions {
  /** With no slash at the end. */
  serverUrl: string;
  token?: string | null;
  timers?: Timers;
}

/** Every call rejects with an `ApiError`. */
export interface ApiClient {
  info(): Promise<ServerInfo>;
  signUp(credentials: Credentials): Promise<SignedIn>;
  signIn(credentials: Credentials): Promise<SignedIn>;
  signOut(): Promise<void>;
  requestReset(email: string): Promise<void>;
  confirmReset(token: string, password: string): Promise<void>;
  deleteAccount(): Promise<void>;
  storageUse(): Promise<StorageUse>;
  push(ops: PushOp[], query: PushQuery, cancel?: AbortSignal): Promise<PushReply>;
  pull(query: PullQuery, cancel?: AbortSignal): Promise<PullReply>;
  /** For the file store, which streams bytes by itself. */
  addressOf(path: string): { url: string; headers: Record<string, string> };
}

export function createApiClient({ serverUrl, token, timers = SYSTEM_TIMERS }: ApiOptions): ApiClient {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  http.interceptors.request.use((request) => {
    request.headers.set(headers);
    return request;
  });

  async function call<Reply>(
    schema: z.ZodType<Reply>,
    request: AxiosRequestConfig,
    cancel?: AbortSignal,
  ): Promise<Reply> {
    const { status, data } = await guardAgainstStall(
      { timers, stallMs: CALL_STALL_MS, cancel },
      (signal, onProgress) =>
        http.request<unknown>({
          ...request,
          signal,
          onUploadProgress: onProgress,
          onDownloadProgress: onProgress,
        }),
    ).catch(() => Promise.reject(noReply()));
    const reply = status < 300 ? schema.safeParse(data) : undefined;
    if (!reply?.success) throw errorOfReply(status, data);
    return reply.data;
  }

  const post = <Reply>(schema: z.ZodType<Reply>, url: string, data: object): Promise<Reply> =>
    call(schema, { method: 'POST', url, data });

  return {
    info: () => call(serverInfoSchema, { url: '/info' }),
    signUp: (credentials) => post(signedInSchema, '/auth/signup', credentials),
    signIn: (credentials) => post(signedInSchema, '/auth/signin', credentials),
    signOut: () => post(nothingSchema, '/auth/signout', {}),
    requestReset: (email) => post(nothingSchema, '/auth/reset', { email }),
    confirmReset: (token, password) => post(nothingSchema, '/auth/reset/confirm', { token, password }),
    deleteAccount: () => call(nothingSchema, { method: 'DELETE', url: '/account' }),
    storageUse: () => call(storageUseSchema, { url: '/account/storage' }),
    push: (ops, params, cancel) =>
      call(pushReplySchema, { method: 'POST', url: '/sync/push', params, data: ops }, cancel),
    pull: (params, cancel) => call(pullReplySchema, { url: '/sync/pull', params }, cancel),
    addressOf: (path) => ({ url: serverUrl + path, headers }),
  };
}

import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@class-notes/shared/accounts';
import { errorReplySchema } from '@class-notes/shared/errors';

export const PASSWORD = 'correct horse battery';

export async function errorOf(replying: Response | Promise<Response>) {
  const reply = await replying;
  return { status: reply.status, ...errorReplySchema.parse(await reply.json()).error };
}

/** Calls the API over real HTTP. A body goes as JSON, unless it is a form. */
export function clientOf(url: string, token?: string) {
  const call = (method: string, path: string, body?: unknown, headers: Record<string, string> = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  };
  return {
    call,
    get: (path: string, headers?: Record<string, string>) => call('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers?: Record<string, string>) =>
      call('POST', path, body, headers),
    upload(recordId: string, kind: string, bytes: Uint8Array | string) {
      const form = new FormData();
      form.set('recordId', recordId);
      form.set('kind', kind);
      form.set('file', new Blob([bytes]), 'file');
      return call('POST', '/files', form);
    },
  };
}

async function enter(url: string, path: string, email: string, password: string) {
  const reply = await clientOf(url).post(path, { email, password });
  if (!reply.ok) throw new Error(`${path} gave ${reply.status}: ${await reply.text()}`);
  const signedIn = (await reply.json()) as SignedIn;
  return { ...signedIn, ...clientOf(url, signedIn.token) };
}

export const signUpAt = (url: string, email = `student-${randomUUID()}@example.test`, password = PASSWORD) =>
  enter(url, '/auth/signup', email, password);
export const signInAt = (url: string, email: string, password = PASSWORD) =>
  enter(url, '/auth/signin', email, password);

export type TestAccount = Awaited<ReturnType<typeof signUpAt>>;

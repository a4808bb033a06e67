import type { clientOf } from './testClient';

/** Sends a file to `POST /files/pdf-text`. */
export function postPdf(client: ReturnType<typeof clientOf>, bytes: Uint8Array): Promise<Response> {
  const form = new FormData();
  form.set('file', new Blob([bytes]), 'file');
  return client.post('/files/pdf-text', form);
}

import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';

const BOUNDARY = 'test-boundary';
export const FORM_END = `\r\n--${BOUNDARY}--\r\n`;

/** Begins an upload whose file bytes and end the test sends itself, or withholds. */
export function beginUpload(
  url: string,
  token: string,
  fields: { recordId: string; kind: string },
  headers: Record<string, string | number> = {},
) {
  const body = request(`${url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      ...headers,
    },
  });
  const partStart = `--${BOUNDARY}\r\ncontent-disposition: form-data; name=`;
  for (const [name, value] of Object.entries(fields)) body.write(`${partStart}"${name}"\r\n\r\n${value}\r\n`);
  body.write(`${partStart}"file"; filename="file"\r\n\r\n`);

  const reply = once(body, 'response').then(async ([message]: IncomingMessage[]) => {
    return new Response(await text(message!), { status: message!.statusCode });
  });
  reply.catch(() => {});
  body.on('error', () => {});
  return { body, reply };
}

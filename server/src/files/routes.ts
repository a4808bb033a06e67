import { z } from 'zod';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { ByteRange } from './fileStorage';
import { findOwnFile } from './storedFiles';
import { receiveUpload, uploadFieldsSchema } from './upload';

/** One range is served. Any other Range header is ignored, as HTTP allows. */
function rangeOf(header: string | undefined, sizeBytes: number): ByteRange | undefined {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if ((!from && !to) || (from && to && Number(to) < Number(from))) return undefined;
  const start = from ? Number(from) : Math.max(0, sizeBytes - Number(to));
  if (start >= sizeBytes) {
    throw new Refusal('range-not-satisfiable', 'That range lies outside the file.', {
      'content-range': `bytes */${sizeBytes}`,
    });
  }
  return { start, end: Math.min(from && to ? Number(to) : Infinity, sizeBytes - 1) };
}

export function addFileRoutes(api: Api, services: Services): void {
  api.post(
    '/files',
    {
      schema: {
        summary: "Store a record's file. Repeating it gives the same answer.",
        consumes: ['multipart/form-data'],
        body: uploadFieldsSchema.extend({ file: z.file() }),
        response: { 200: z.object({ storagePath: z.string() }) },
      },
      // The form is checked as it streams in.
      validatorCompiler: () => () => true,
    },
    async (request) => {
      const form = { parts: request.parts(), bodyBytes: Number(request.headers['content-length'] ?? 0) };
      return { storagePath: await receiveUpload(services, request.userId, form) };
    },
  );

  api.get(
    '/files/:path',
    {
      schema: {
        summary: "A file's bytes, with Range",
        produces: ['application/pdf', 'application/octet-stream'],
        params: z.object({ path: z.string() }),
      },
      compress: false,
    },
    async ({ userId, params, headers }, reply) => {
      const { storagePath, sizeBytes, kind } = await findOwnFile(services.db, userId, params.path);
      const range = rangeOf(headers.range, sizeBytes);
      const bytes = await services.files.read(storagePath, range);
      if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
      return reply
        .headers({
          'accept-ranges': 'bytes',
          'content-length': range ? range.end - range.start + 1 : sizeBytes,
          // Whatever the bytes are, no browser shows or runs them as a page of this site.
          'content-type': kind === 'pdf' ? 'application/pdf' : 'application/octet-stream',
          'content-disposition': 'attachment',
          'content-security-policy': "default-src 'none'; sandbox",
        })
        .send(bytes);
    },
  );
}

import { pdfTextSchema, type PdfText } from '@class-notes/shared/pdfText';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { checkedChunks } from '../files/checkedChunks';
import { findOwnFile } from '../files/storedFiles';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { DEFAULT_BOUNDS } from './bounds';
import { Extractor } from './extractor';
import { TextJobs } from './textJobs';

const RETRY_AFTER = { 'retry-after': '5' };

/** Adds `POST /files/pdf-text`, and reads each uploaded PDF in the background while the server runs. */
export function addPdfRoutes(api: Api, services: Services): void {
  const extractor = new Extractor(DEFAULT_BOUNDS);
  const jobs = new TextJobs(services, extractor, api.log);
  api.addHook('onReady', () => jobs.start());
  // Before the server waits for its open requests, some of which may be waiting for a long file.
  api.addHook('preClose', () => jobs.stop());

  const callers: string[] = [];
  async function admit(userId: string, answer: () => Promise<PdfText>): Promise<PdfText> {
    if (callers.filter((id) => id === userId).length >= DEFAULT_BOUNDS.requestsPerAccount) {
      throw new Refusal('too-many-attempts', 'Too many of your PDFs are being read at once.', RETRY_AFTER);
    }
    if (callers.length >= DEFAULT_BOUNDS.requests) {
      throw new Refusal('unavailable', 'The server is busy reading PDFs. Try again shortly.', RETRY_AFTER);
    }
    callers.push(userId);
    return answer().finally(() => callers.splice(callers.indexOf(userId), 1));
  }

  async function textOfStored(userId: string, storagePath: string): Promise<PdfText> {
    const file = await findOwnFile(services.db, userId, storagePath);
    if (file.kind !== 'pdf') throw new Refusal('not-a-pdf', 'This file is not a PDF.');
    const record = await services.db
      .selectFrom('records')
      .select('body')
      .where((is) => is.and({ userId, entity: 'Attachment', id: file.recordId }))
      .executeTakeFirst();
    const known = record && pdfTextSchema.safeParse(JSON.parse(record.body)).data;
    return known ?? jobs.extractStored(file);
  }

  async function textOfPosted(request: FastifyRequest): Promise<PdfText> {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (!part) throw new Refusal('invalid-request', 'Send a PDF as "file", or the storagePath of one.');
    return extractor.extract(request.userId, checkedChunks('pdf', part.file));
  }

  api.post(
    '/files/pdf-text',
    {
      schema: {
        summary: 'Read the text of a PDF, sent as the multipart field "file" or named by its storagePath',
        body: z.object({ storagePath: z.string() }).nullish(),
        response: { 200: pdfTextSchema },
      },
    },
    (request) =>
      admit(request.userId, () =>
        request.body ? textOfStored(request.userId, request.body.storagePath) : textOfPosted(request),
      ),
  );
}

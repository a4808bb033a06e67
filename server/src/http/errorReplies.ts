import { ERROR_STATUS } from '@class-notes/shared/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** From the file system, SQLite and PostgreSQL. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

/** Words the codes that the shared schemas give as messages. */
export function describeRule(rule: string): string {
  const [code, limit] = rule.split(':');
  if (code === 'required') return 'is required';
  if (code === 'invalidEmail') return 'is not an e-mail address';
  if (code === 'tooShort') return `needs at least ${limit} characters`;
  if (code === 'tooLong') return `can have at most ${limit} characters`;
  return `is not valid (${rule})`;
}

/** The form parser gives no status to a form that is malformed or cut short. */
const isBrokenForm = ({ code, message }: FastifyError): boolean =>
  code === 'ERR_STREAM_PREMATURE_CLOSE' || /^Multipart:|multipart data$/.test(message);

function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const [fault] = error.validation ?? [];
  if (fault) {
    const field = fault.instancePath.slice(1) || error.validationContext;
    return new Refusal('invalid-request', `The ${field} ${describeRule(fault.message ?? '')}.`);
  }
  if (DISK_FULL_CODES.includes(error.code)) {
    return new Refusal('disk-full', "The server's disk is full. Tell whoever runs it, and try again later.");
  }
  const status = error.statusCode ?? (isBrokenForm(error) ? 400 : 500);
  if (status === 413) return new Refusal('too-large', 'The request is too large.');
  if (status === 415) return new Refusal('unsupported-type', 'This call does not take that content type.');
  if (status < 500) return new Refusal('invalid-request', 'The request could not be read.');
  return new Refusal('internal', 'Something went wrong on the server. Try again later.');
}

/** The one place where an error becomes a reply. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, headers } = refusalFor(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  // A client that is still sending reads no reply until the rest of its body has been taken.
  request.raw.unpipe().resume();
  void reply.status(status).headers(headers).type('application/json').send({ error: { code, message } });
}

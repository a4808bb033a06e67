import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import { MEGABYTE } from '@class-notes/shared/limits';
import { z } from 'zod';

/** A mistake that the operator can put right, shown without a stack trace. */
export class OperatorError extends Error {}

function isAddressRange(text: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(text) ?? [];
  return isIP(address) !== 0 && Number(bits) >= 1 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};
const fileContent = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('must be the path of a readable file');
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8080).describe('Port to listen on (8080)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
  DATA_DIR: z.string().default('data').describe('Folder for files and the SQLite database (./data)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional()
    .describe('PostgreSQL connection URL, in place of SQLite'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://notes.example.org', abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have nothing after host and port')
    .transform((url) => new URL(url).origin)
    .optional()
    .describe('Address at which users reach the server, for reset links'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional()
    .describe('Mail server for password reset links'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must be an e-mail address')
    .optional()
    .describe("Sender of that mail (class-notes@ at PUBLIC_URL's host)"),
  TLS_CERT: fileContent.optional().describe('PEM certificate chain, to serve HTTPS'),
  TLS_KEY: fileContent.optional().describe('PEM private key of that certificate'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((range) => range.trim()))
    .refine((ranges) => ranges.every(isAddressRange), 'must list addresses, such as 127.0.0.1,10.0.0.0/8')
    .optional()
    .describe('Addresses of the proxies whose X-Forwarded-For is believed'),
  SIGN_UP: z
    .enum(['open', 'closed'], 'must be open or closed')
    .default('open')
    .describe('open or closed (open)'),
  STORAGE_CAP_MB: wholeNumber(1, 2 ** 30)
    .default(20_480)
    .describe('Most that one account may store (20480)'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info')
    .describe('debug, info, warn, error or silent (info)'),
});

const checkedSettingsSchema = settingsSchema
  .refine((env) => !env.TLS_CERT || env.TLS_KEY, { path: ['TLS_KEY'], error: 'must be set with TLS_CERT' })
  .refine((env) => !env.TLS_KEY || env.TLS_CERT, { path: ['TLS_CERT'], error: 'must be set with TLS_KEY' })
  .refine((env) => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'must be set with SMTP_URL, because mailed links lead there',
  });

export const SETTING_DESCRIPTIONS = Object.entries(settingsSchema.shape).map(([name, schema]) => ({
  name,
  description: schema.description,
}));

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  publicUrl: string;
  mail?: { smtpUrl: string; from: string };
  tls?: { cert: Buffer; key: Buffer };
  trustedProxies?: string[];
  signUpOpen: boolean;
  storageCapBytes: number;
  logLevel: string;
}

/** The address at which a browser on this machine reaches the server. */
export function localUrl({ host, port, tls }: Pick<Config, 'host' | 'port' | 'tls'>): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host;
  return `${tls ? 'https' : 'http'}://${isIP(name) === 6 ? `[${name}]` : name}:${port}`;
}

function checkedTls(cert: Buffer, key: Buffer): Config['tls'] {
  try {
    createSecureContext({ cert, key });
    return { cert, key };
  } catch {
    throw new OperatorError(
      'TLS_CERT and TLS_KEY must be a PEM certificate and its key, with no passphrase.',
    );
  }
}

/** An empty variable counts as unset. Messages never repeat a value, which may hold a password. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = checkedSettingsSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError([...new Set(faults)].join('\n'));
  }

  const tls = env.TLS_CERT && env.TLS_KEY ? checkedTls(env.TLS_CERT, env.TLS_KEY) : undefined;
  const listener = { host: env.HOST, port: env.PORT, tls };
  const publicUrl = env.PUBLIC_URL ?? localUrl(listener);
  return {
    ...listener,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl,
    mail: env.SMTP_URL
      ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM ?? `class-notes@${new URL(publicUrl).hostname}` }
      : undefined,
    trustedProxies: env.TRUST_PROXY,
    signUpOpen: env.SIGN_UP === 'open',
    storageCapBytes: env.STORAGE_CAP_MB * MEGABYTE,
    logLevel: env.LOG_LEVEL,
  };
}

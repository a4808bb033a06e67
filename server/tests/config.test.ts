import { expect, test } from 'vitest';
import { readConfig } from '../src/config';

test('with nothing set, the server is local and open', () => {
  expect(readConfig({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    publicUrl: 'http://127.0.0.1:8080',
    signUpOpen: true,
    mail: undefined,
    trustedProxies: undefined,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ DATABASE_URL: 'mysql://user:secret@localhost' }, 'DATABASE_URL must start with postgres://.'],
  [{ PUBLIC_URL: 'notes.example.test' }, 'PUBLIC_URL must be an address such as https://notes.example.org.'],
  [{ PUBLIC_URL: 'https://example.test/notes' }, 'PUBLIC_URL must have nothing after host and port.'],
  [
    { SMTP_URL: 'smtp://localhost' },
    'PUBLIC_URL must be set with SMTP_URL, because mailed links lead there.',
  ],
  [{ TLS_CERT: import.meta.filename }, 'TLS_KEY must be set with TLS_CERT.'],
  [
    { TLS_CERT: import.meta.filename, TLS_KEY: 'missing.pem' },
    'TLS_KEY must be the path of a readable file.',
  ],
  [
    { TLS_CERT: import.meta.filename, TLS_KEY: import.meta.filename },
    'TLS_CERT and TLS_KEY must be a PEM certificate and its key, with no passphrase.',
  ],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses, such as 127.0.0.1,10.0.0.0/8.'],
  [
    { SIGN_UP: 'no', STORAGE_CAP_MB: '0' },
    'SIGN_UP must be open or closed.\nSTORAGE_CAP_MB must be a whole number from 1 to 1073741824.',
  ],
])('%j is refused by name', (env, message) => {
  expect(() => readConfig(env)).toThrow(expect.objectContaining({ message }));
});

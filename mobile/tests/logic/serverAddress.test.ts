import { expect, test } from 'vitest';
import { serverAddressSchema } from '../../src/account/serverAddress';

const read = (typed, allowPlainHttp = false) => {
  const { data, error } = serverAddressSchema(allowPlainHttp).safeParse(typed);
  return data ?? error.issues[0].message;
};

test.each([
  ['notes.example.org', 'https://notes.example.org'],
  ['  HTTPS://Notes.Example.org:443/ ', 'https://notes.example.org'],
  ['https://notes.example.org:8443/meetings/1?find=x', 'https://notes.example.org:8443'],
  ['localhost:8080', 'http://localhost:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
  ['http://notes.example.org', 'addressNeedsHttps'],
  ['http://localhost.example.org', 'addressNeedsHttps'],
  ['https://localhost@example.org', 'malformedAddress'],
  ['ftp://notes.example.org', 'malformedAddress'],
  ['https//notes.example.org', 'malformedAddress'],
  ['my server', 'malformedAddress'],
  [' ', 'required'],
])('%j reads as %s', (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

test('a development build takes plain HTTP', () => {
  expect(read('http://laptop.local:8080', true)).toBe('http://laptop.local:8080');
});

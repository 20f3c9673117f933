import {isSecureAddress, normalizeServerAddress} from './serverAddress';

it.each([
  ['sync.example.org', 'https://sync.example.org'],
  [' HTTPS://Sync.Example.org/ ', 'https://sync.example.org'],
  ['example.org:8443/Recto//', 'https://example.org:8443/Recto'],
  ['http://localhost:8787', 'http://localhost:8787'],
  ['', null],
  ['my server', null],
  ['ftp://example.org', null],
  ['https://user:secret@example.org', null],
  ['https://example.org?library=1', null],
])('normalizes "%s" to %s', (text, expectedUrl) => {
  expect(normalizeServerAddress(text)).toBe(expectedUrl);
});

it.each([
  ['https://example.org', true],
  ['http://127.0.0.1:8787', true],
  ['http://localhost', true],
  ['http://example.org', false],
  ['http://localhost.example.org', false],
])('treats %s as secure: %s', (serverUrl, isExpected) => {
  expect(isSecureAddress(serverUrl)).toBe(isExpected);
});

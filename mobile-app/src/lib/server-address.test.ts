import { parseServerAddress } from './server-address';

test.each([
  ['air.example', { origin: 'https://air.example' }],
  ['air.example:8443/', { origin: 'https://air.example:8443' }],
  ['http://localhost:3000', { origin: 'http://localhost:3000' }],
  ['http://localhost.example', { problem: 'insecure' }],
  ['HTTP://192.0.2.1', { problem: 'insecure' }],
  ['ftp://air.example', { problem: 'invalid' }],
  ['petugas@air.example', { problem: 'invalid' }],
  ['', { problem: 'invalid' }],
])('"%s" is read as %j', (typed, expected) => {
  expect(parseServerAddress(typed)).toEqual(expected);
});

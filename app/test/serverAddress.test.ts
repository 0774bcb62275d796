import {expect, test} from 'vitest';
import {serverAddress} from '../src/utils/serverAddress';

test.each([
  ['pos.example.com/', 'https://pos.example.com'],
  ['192.0.2.5:3000', 'https://192.0.2.5:3000'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://192.0.2.5:3000', undefined],
  ['HTTP://pos.example.com', undefined],
  ['http://localhost.example.com', undefined],
  ['http://localhost@example.com', undefined],
  ['ws://pos.example.com', undefined],
])('the server address %s is read as %s', (typed, address) => {
  expect(serverAddress.safeParse(typed).data).toBe(address);
});

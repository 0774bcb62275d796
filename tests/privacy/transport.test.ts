import {once} from 'node:events';
import {readFileSync, statSync, writeFileSync} from 'node:fs';
import type {IncomingMessage} from 'node:http';
import {get, type RequestOptions} from 'node:https';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import WebSocket from 'ws';
import {buildApi} from '../../server/src/http/buildApi';
import {authorityFile, certify, localTls} from '../../server/src/http/localAuthority';
import {configuredTls} from '../../server/src/http/transport';
import {readSettings} from '../../server/src/settings';
import {freshEnvironment, startTestServer} from '../support/testServer';

async function getSecurely(url: string, options: RequestOptions) {
  const [reply] = (await once(get(url, {...options, agent: false}), 'response')) as [
    IncomingMessage,
  ];
  return reply.resume();
}

async function dataFolder() {
  const env = await freshEnvironment();
  return {env, folder: env.DATA_DIR ?? ''};
}

test('with a certificate and key it speaks HTTPS and WSS, and no plain HTTP', async () => {
  const {env, folder} = await dataFolder();
  const {cert, key, authority: ca} = localTls(folder, ['127.0.0.1']);
  const files = {TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem')};
  writeFileSync(files.TLS_CERT, cert);
  writeFileSync(files.TLS_KEY, key);
  const {url} = await startTestServer({env: {...env, ...files}});

  const {statusCode, headers} = await getSecurely(`${url}/health`, {ca});
  expect(statusCode).toBe(200);
  expect(headers['strict-transport-security']).toMatch(/max-age=31536000/);
  expect(headers['content-security-policy']).toMatch(
    /^default-src 'self';script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'$/,
  );
  const socket = new WebSocket(`${url.replace('https', 'wss')}/socket/websocket`, {ca});
  await once(socket, 'open');
  socket.close();
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();

  const mismatched = {...files, TLS_KEY: files.TLS_CERT};
  expect(() => configuredTls(readSettings(mismatched))).toThrow(/Cannot use TLS_CERT and TLS_KEY/);
});

test.each([
  [{HOST: '0.0.0.0'}, /needs HTTPS/],
  [{HOST: '::'}, /needs HTTPS/],
  [{HOST: '127.0.0.1.example.com'}, /needs HTTPS/],
  [{TLS_CERT: 'cert.pem'}, /both TLS_CERT and TLS_KEY/],
  [{TLS_PROXY: 'true'}, /TLS_PROXY must list/],
  [{PUBLIC_URL: 'http://pos.example.com'}, /PUBLIC_URL must start with https/],
])('the settings %o are refused', (env, problem) => {
  expect(() => configuredTls(readSettings(env))).toThrow(problem);
});

test('behind a declared proxy it serves only what that proxy received over HTTPS', async () => {
  const {services} = await startTestServer({env: {TLS_PROXY: '192.0.2.0/28'}});
  // Injected requests open no socket, so they can claim to come from another machine.
  const api = await buildApi(services);
  const statusOf = async (remoteAddress: string, protocol?: string, url = '/openapi.json') => {
    const headers = protocol ? {'x-forwarded-proto': protocol} : {};
    return (await api.inject({url, remoteAddress, headers})).statusCode;
  };
  expect(await statusOf('192.0.2.1', 'https')).toBe(200);
  expect(await statusOf('192.0.2.1', 'http')).toBe(403);
  expect(await statusOf('192.0.2.1')).toBe(403);
  expect(await statusOf('192.0.2.99', 'https')).toBe(403);
  expect(await statusOf('127.0.0.1', 'http')).toBe(403);
  expect(await statusOf('192.0.2.99', undefined, '/health')).toBe(200);
  await api.close();
});

test('the local authority can vouch for this server and for no other name', async () => {
  const {env, folder} = await dataFolder();
  const {authority: ca} = localTls(folder, ['127.0.0.1']);
  const stolen = JSON.parse(readFileSync(authorityFile(folder), 'utf8')) as Parameters<
    typeof certify
  >[0];
  for (const foreignName of ['bank.example', '192.0.2.1']) {
    const tls = certify(stolen, ['127.0.0.1', foreignName]);
    const server = await startTestServer({env, tls});
    await expect(getSecurely(`${server.url}/health`, {ca})).rejects.toThrow(/subtree|unspecified/i);
    await server.stop();
  }
  expect(statSync(authorityFile(folder)).mode & 0o077).toBe(0);
});

test('the authority outlasts a restart and an added address, and says when it must be replaced', async () => {
  const {folder} = await dataFolder();
  const {authority} = localTls(folder, ['192.0.2.5']);
  expect(localTls(folder, ['192.0.2.77', '192.0.2.5'])).toMatchObject({
    authority,
    address: '192.0.2.5',
    replaced: false,
  });
  expect(localTls(folder, ['192.0.2.6'])).toMatchObject({address: '192.0.2.6', replaced: true});
});

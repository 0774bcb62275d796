import {execFile} from 'node:child_process';
import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import type {Tokens} from '@pos/core';
import {jwtDecode} from 'jwt-decode';
import {describe, expect, onTestFinished, test} from 'vitest';
import {databaseFile} from '../../server/src/db/sqlite';
import {authorityFile} from '../../server/src/http/localAuthority';
import {createOwner, expectOk} from '../support/accounts';
import {CLI, spawnServer} from '../support/spawnServer';
import {engine, freshEnvironment, startTestServer} from '../support/testServer';

const run = (env: NodeJS.ProcessEnv, ...args: string[]) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {env});

async function expectProblem(running: Promise<unknown>, problem: RegExp) {
  const failure = (await running.catch((error: unknown) => error)) as {stderr: string};
  expect(failure).toMatchObject({code: 1, stderr: expect.stringMatching(problem)});
  expect(failure.stderr).not.toMatch(/^\s+at /m);
}

test('reset-password gives the owner a way back in while the server runs', async () => {
  const {url, env} = await startTestServer({
    embedded: 'exclusive',
    env: {PUBLIC_URL: 'https://pos.example.com'},
  });
  const owner = await createOwner(url);
  await expectProblem(run(env, 'reset-password'), /^Usage/);
  await expectProblem(run(env, 'reset-password', 'nobody@example.com'), /^No account/);

  const {stdout} = await run(env, 'reset-password', owner.email.toUpperCase());
  const code = /https:\/\/pos\.example\.com\/#code=(\S+)/.exec(stdout)?.[1];
  const {accessToken} = await expectOk<Tokens>(url, 'POST /auth/reset', {
    body: {code, password: 'gula-aren-2027'},
  });
  expect(jwtDecode(accessToken)).toMatchObject({sub: owner.id, role: 'owner'});
});

describe.runIf(engine === 'sqlite')('with the embedded database', () => {
  async function emptyFolder() {
    const env = await freshEnvironment();
    return {env, folder: env.DATA_DIR ?? ''};
  }

  test('a data folder that cannot be used is explained', async () => {
    const {env, folder} = await emptyFolder();
    writeFileSync(authorityFile(folder), '{');
    await expectProblem(run({...env, HOST: '127.0.0.1'}, 'serve', '--lan'), /json is damaged/);
    writeFileSync(databaseFile(folder), 'This text is not a database.');
    await expectProblem(run(env, 'serve'), /DATA_DIR.*not a database/);
    await expectProblem(run({...env, DATA_DIR: databaseFile(folder)}, 'demo'), /DATA_DIR.*EEXIST/);
  });

  test('a command that needs data makes no database in a mistyped folder', async () => {
    const {env, folder} = await emptyFolder();
    const mistyped = {...env, DATA_DIR: join(folder, 'typo')};
    for (const args of [
      ['reset-password', 'a@example.com'],
      ['rebuild-reports'],
      ['after-restore'],
    ])
      await expectProblem(run(mistyped, ...args), /^There is no database in .*Check DATA_DIR/);
    expect(readdirSync(folder)).toEqual([]);
  });

  test('the demo checks its settings before it adds a business, and serves with --lan', async () => {
    const {env, folder} = await emptyFolder();
    const demo = ['demo', '--sales', '0', '--outlets', '1', '--days', '1', '--serve'];
    await expectProblem(run({...env, TLS_KEY: 'key.pem'}, ...demo), /^Set both TLS_CERT/);
    expect(readdirSync(folder)).toEqual([]);

    const server = await spawnServer({...env, HOST: '127.0.0.1'}, [...demo, '--lan']);
    onTestFinished(async () => void (await server.stop()));
    expect(server.url).toMatch(/^https:\/\/127\.0\.0\.1:/);
    expect(server.output()).toContain('password:');
  });
});

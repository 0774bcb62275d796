import {execFile} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {fromRoot} from '../../scripts/shell.mjs';
import {createOwner} from '../support/accounts';
import {spawnServer} from '../support/spawnServer';
import {TestTill} from '../support/testTill';

// Without the variables of the npm script that runs the tests, as in a user's own shell.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(?!config_(registry|cache|nodedir)$)|NODE_ENV$)/.test(name),
    ),
  ),
  JOBS: 'max',
};
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, {cwd, env, maxBuffer: 100_000_000});

async function packed(folder: string): Promise<string> {
  await npm(fromRoot(), 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder).find(file => file.endsWith('.tgz')) ?? '');
}

test.each([
  ['npm pack', packed],
  ['a git URL, at the last commit', async () => `git+${pathToFileURL(fromRoot('.git')).href}`],
])(
  'installed from %s, the command serves the app, the shop and a first sale',
  async (_way, source) => {
    const folder = mkdtempSync(join(tmpdir(), 'pos-install-'));
    onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', await source(folder));

    const server = await spawnServer(
      {},
      ['serve'],
      join(folder, 'node_modules/.bin/multi-outlet-pos'),
    );
    onTestFinished(async () => void (await server.stop()));
    for (const page of ['/', '/shop', '/privacy']) {
      const script = /src="(.+?\.js)"/.exec(await (await fetch(server.url + page)).text())?.[1];
      expect((await fetch(`${server.url}${script}`)).status, page).toBe(200);
    }

    const till = await TestTill.open(server.url, await createOwner(server.url));
    await till.openShift();
    await till.sell([till.line(await till.addProduct('Kopi Susu', 22_000))]);
    await till.sync();
    const day = till.store.today();
    expect(
      await till.client.request({path: '/reports/day', query: {from: day, to: day}}),
    ).toMatchObject({totals: {orders: 1, total: 22_000}});
  },
);

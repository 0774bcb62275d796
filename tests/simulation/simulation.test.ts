import {execFile} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {OPERATIONS} from '@pos/core';
import {build} from 'esbuild';
import {describe, expect, onTestFinished, test} from 'vitest';
import {dependencies} from '../../package.json';
import {fromRoot} from '../../scripts/shell.mjs';
import {engine, freshEnvironment} from '../support/testServer';
import {MONEY_DEEDS} from './moneyDeeds';
import {OTHER_DEEDS} from './otherDeeds';
import {openSimulatedServer} from './server';
import {simulate} from './simulate';

async function openServer() {
  const server = await openSimulatedServer(await freshEnvironment());
  onTestFinished(server.close);
  return server;
}

test('nothing is lost or doubled, whatever fails', async () => {
  const server = await openServer();
  const made = new Set();
  for (let seed = 1; seed <= (engine === 'sqlite' ? 50 : 10); seed++)
    for (const kind of (await simulate(server, seed)).made.keys()) made.add(kind);
  expect([...made]).toEqual(expect.arrayContaining(['sale.complete', 'sale.void', 'stock.take']));
});

describe.runIf(engine === 'sqlite')('the simulation itself', () => {
  test('knows every kind of operation', () => {
    const known = Object.keys({...MONEY_DEEDS, ...OTHER_DEEDS});
    expect(known.sort()).toEqual(Object.keys(OPERATIONS).sort());
  });

  test('tells the same story for the same seed', async () => {
    const first = await simulate(await openServer(), 7);
    expect((await simulate(await openServer(), 7)).story).toEqual(first.story);
  });

  test.each([
    {
      broken: 'the repeat check',
      file: 'server/src/sync/intake.ts',
      sound: 'await rememberApplied(transaction, accepted);',
      unsound: '',
    },
    {
      broken: 'saving the cursor with its records',
      file: 'app/src/sync/deviceStore.ts',
      sound: 'const serverDay =',
      unsound: 'await this.commit(await this.shelf.planPull({...pull, changes: []})); $&',
    },
    {
      broken: 'the wait for storage',
      file: 'app/src/sync/deviceStore.ts',
      sound: /await this\.commit\((this\.outbox\.planAdd.*)\);/,
      unsound:
        'const write = $1; write.stored(); this.commit({...write, stored() {}}).catch(() => {});',
    },
  ])('fails without $broken', async ({file, sound, unsound}) => {
    const source = readFileSync(fromRoot(file), 'utf8');
    expect(source).toMatch(sound);
    // Inside the project, where the bundle finds its packages.
    mkdirSync(fromRoot('node_modules/.cache'), {recursive: true});
    const folder = mkdtempSync(fromRoot('node_modules/.cache/broken-'));
    onTestFinished(() => rmSync(folder, {recursive: true}));
    const outfile = join(folder, 'run.mjs');
    await build({
      entryPoints: [fromRoot('tests/simulation/run.ts')],
      outfile,
      bundle: true,
      platform: 'node',
      format: 'esm',
      external: Object.keys(dependencies),
      banner: {
        js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
      },
      plugins: [
        {
          name: 'break',
          setup: bundler =>
            bundler.onLoad({filter: /\.ts$/}, ({path}) =>
              path === fromRoot(file)
                ? {contents: source.replace(sound, unsound), loader: 'ts'}
                : null,
            ),
        },
      ],
    });

    const run = promisify(execFile)(process.execPath, [outfile, '--workers=1', '--seeds=100']);
    await expect(run).rejects.toMatchObject({stderr: expect.stringMatching(/^Seed \d+ failed/)});
  });
});

import 'zod/compile';
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {openSimulatedServer} from './server';
import {simulate} from './simulate';

// A database in memory grows with every seed.
const SEEDS_PER_SERVER = 100;

const {values} = parseArgs({
  options: {
    seeds: {type: 'string', default: '10000'},
    from: {type: 'string', default: '1'},
    workers: {type: 'string', default: String(availableParallelism())},
  },
});
const [seeds, from, workers] = [values.seeds, values.from, values.workers].map(Number);
if (!seeds || !from || !workers) throw new Error('--seeds, --from and --workers take a number');
const end = from + seeds;

async function runHere(first: number): Promise<void> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'pos-simulation-'));
  try {
    for (let start = first; start < end; start += SEEDS_PER_SERVER) {
      const server = await openSimulatedServer({DATA_DIR, LOG_LEVEL: 'error'});
      const stop = Math.min(end, start + SEEDS_PER_SERVER);
      for (let seed = start; seed < stop; seed++) await simulate(server, seed);
      await server.close();
    }
    console.log(`Seeds ${first} to ${end - 1} passed.`);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  } finally {
    rmSync(DATA_DIR, {recursive: true, force: true});
  }
}

if (workers === 1 || seeds === 1) await runHere(from);
else {
  const share = Math.ceil(seeds / workers);
  const exits = [];
  for (let first = from; first < end; first += share) {
    const args = ['--workers=1', `--from=${first}`, `--seeds=${Math.min(share, end - first)}`];
    exits.push(once(fork(fileURLToPath(import.meta.url), args), 'exit'));
  }
  if ((await Promise.all(exits)).some(([code]) => code !== 0)) process.exitCode = 1;
}

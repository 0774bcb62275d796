import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fromRoot} from '../../scripts/shell.mjs';

export const CLI = fromRoot('dist/server/cli.js');

/** The built command in a process of its own, with a throw-away data folder unless `env` names one. */
export async function spawnServer(env: NodeJS.ProcessEnv = {}, args = ['serve'], cli = CLI) {
  const dataDir = env.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'pos-server-'));
  const child = spawn(process.execPath, [cli, ...args], {
    env: {PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'error', ...env, DATA_DIR: dataDir},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      output += chunk.toString();
      const address = /running at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server stopped before it was ready:\n${output}`)));
  });
  return {
    url,
    dataDir,
    child,
    output: () => output,
    /** Resolves the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      if (!env.DATA_DIR) rmSync(dataDir, {recursive: true, force: true});
      return code as number | null;
    },
  };
}

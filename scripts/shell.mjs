import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {fileURLToPath} from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const WINDOWS = process.platform === 'win32';

export const fromRoot = (...parts) => join(ROOT, ...parts);

export function onPath(name) {
  const file = WINDOWS ? `${name}.exe` : name;
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => join(folder, file))
    .find(existsSync);
}

export function succeeds(command, args, options = {}) {
  // npm and npx are batch files on Windows, which only a shell can start.
  const shell = WINDOWS && command.startsWith('np');
  return spawnSync(command, args, {cwd: ROOT, stdio: 'inherit', shell, ...options}).status === 0;
}

export function fail(message) {
  console.error(message);
  process.exit(1);
}

export function step(title, command, args, options) {
  console.error(`\n▸ ${title}`);
  if (!succeeds(command, args, options)) fail(`Failed: ${title}`);
}

// Installs and builds whatever is missing or out of date. It needs nothing but Node to run.
import {createHash} from 'node:crypto';
import {existsSync, readdirSync, readFileSync, statSync, writeFileSync} from 'node:fs';
import {fail, fromRoot, onPath, step, succeeds} from './shell.mjs';

const SOURCES = ['core/src', 'server/src', 'app/src', 'app/web', 'scripts'];
const CONFIGS = ['package-lock.json', 'app/vite.config.mjs', 'app/tailwind.config.cjs'];
// Progress goes to stderr, so that a command's own output can be piped.
const quietly = {stdio: ['ignore', 2, 2]};

function whenChanged(stampFile, content, work) {
  const stamp = createHash('sha256').update(content).digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  work();
  writeFileSync(stampFile, stamp);
}

function install() {
  // `prepare` runs at the end of an install, when there is nothing left to fetch.
  if (process.env.npm_lifecycle_event !== 'prepare' || !existsSync(fromRoot('node_modules/vite'))) {
    step(
      'Installing packages',
      'npm',
      [
        'ci',
        '--include=dev',
        '--ignore-scripts',
        '--no-global',
        '--no-dry-run',
        '--loglevel=error',
      ],
      quietly,
    );
  }
  const sqliteLoads = () =>
    succeeds(process.execPath, ['-e', "new (require('better-sqlite3'))()"], {stdio: 'ignore'});
  if (sqliteLoads()) return;
  console.error('\n▸ Setting up SQLite (about two minutes where it has to be compiled)');
  succeeds('npm', ['rebuild', 'better-sqlite3', '--no-global', '--no-dry-run'], {
    ...quietly,
    env: {...process.env, JOBS: 'max'},
  });
  if (sqliteLoads()) return;
  const missing = ['python3', 'make', 'g++'].filter(tool => !onPath(tool));
  fail(
    `SQLite could not be set up. ${missing.length > 0 ? `Install ${missing.join(', ')} and try again.` : 'See the messages above.'}`,
  );
}

function sourceTimes() {
  const files = SOURCES.flatMap(folder =>
    readdirSync(fromRoot(folder), {recursive: true}).map(file => `${folder}/${file}`),
  );
  return [...files.filter(file => !file.includes('generated')), ...CONFIGS]
    .map(file => `${file} ${statSync(fromRoot(file)).mtimeMs}`)
    .join('\n');
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19))
  fail(`Node 20.19 or newer is needed; this is ${process.version}.`);

whenChanged(
  fromRoot('node_modules/.installed'),
  readFileSync(fromRoot('package-lock.json')) + process.versions.modules,
  install,
);
whenChanged(fromRoot('dist/.built'), sourceTimes(), () =>
  step('Building the server and the app', process.execPath, ['scripts/build.mjs'], quietly),
);

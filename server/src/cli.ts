#!/usr/bin/env node
import {existsSync} from 'node:fs';
import {AREAS} from './areas';
import {databaseFile} from './db/sqlite';
import {serveCommand} from './serve';
import {OperatorError, readSettings} from './settings';

const commands = new Map([
  ['serve', serveCommand],
  ...AREAS.flatMap(area => Object.entries(area.commands ?? {})),
]);
const usage = [
  'Usage:',
  ...[...commands.values()].map(command => `  multi-outlet-pos ${command.usage}`),
].join('\n');

const MAY_CREATE_DATABASE = ['serve', 'demo', 'restore'];

/** Otherwise a mistyped folder would get an empty database, and the command would act on that. */
function requireDatabase() {
  const {DATA_DIR, DATABASE_URL} = readSettings(process.env);
  if (!DATABASE_URL && !existsSync(databaseFile(DATA_DIR)))
    throw new OperatorError(`There is no database in ${DATA_DIR}. Check DATA_DIR.`);
}

const [name = '', ...args] = process.argv.slice(2);
try {
  const command = commands.get(name);
  if (name === 'help' || process.argv.includes('--help')) console.log(usage);
  else if (command) {
    if (!MAY_CREATE_DATABASE.includes(name)) requireDatabase();
    await command.run(args);
  } else throw new OperatorError(usage);
} catch (error) {
  const badArguments = (error as NodeJS.ErrnoException).code?.startsWith('ERR_PARSE_ARGS');
  if (!(error instanceof OperatorError || badArguments)) throw error;
  console.error((error as Error).message);
  process.exitCode = 1;
}

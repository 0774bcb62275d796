#!/usr/bin/env node
import {AREAS} from './areas';
import {serveCommand} from './serve';
import {OperatorError} from './settings';

const commands = new Map([
  ['serve', serveCommand],
  ...AREAS.flatMap(area => Object.entries(area.commands ?? {})),
]);
const usage = [
  'Usage:',
  ...[...commands.values()].map(command => `  multi-outlet-pos ${command.usage}`),
].join('\n');

const [name = '', ...args] = process.argv.slice(2);
try {
  const command = commands.get(name);
  if (name === 'help' || process.argv.includes('--help')) console.log(usage);
  else if (command) await command.run(args);
  else throw new OperatorError(usage);
} catch (error) {
  const badArguments = (error as NodeJS.ErrnoException).code?.startsWith('ERR_PARSE_ARGS');
  if (!(error instanceof OperatorError || badArguments)) throw error;
  console.error((error as Error).message);
  process.exitCode = 1;
}

import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import type {Area, Command} from '../area';
import {databaseFile} from '../db/sqlite';
import {openServices} from '../services';
import {blameDisk, OperatorError, readSettings} from '../settings';
import {backUp, backUpEmbedded} from './backUp';
import {dailyBackup} from './dailyBackup';
import {finishRestore, restore} from './restore';

const NEXT_STEP =
  'Start the server. Each device resends its last 35 days of work when it connects.';

function fileCommand(name: string, run: (file: string) => Promise<void>): Command {
  const usage = `${name} FILE`;
  return {
    usage,
    async run(args) {
      const [file, ...rest] = parseArgs({args, allowPositionals: true}).positionals;
      if (!file || rest.length > 0) throw new OperatorError(`Usage: multi-outlet-pos ${usage}`);
      await run(resolve(file)).catch(blameDisk(`The ${name} failed`));
    },
  };
}

export const backupArea: Area = {
  jobs: [dailyBackup],
  commands: {
    backup: fileCommand('backup', async file => {
      const {DATA_DIR, DATABASE_URL} = readSettings(process.env);
      if (DATABASE_URL) {
        const services = await openServices({env: process.env});
        await backUp(services, file).finally(services.close);
      } else {
        await backUpEmbedded(databaseFile(DATA_DIR), file);
      }
      console.log(`Backed up to ${file}`);
    }),
    restore: fileCommand('restore', async file => {
      const replaced = await restore({env: process.env}, file);
      console.log(`Restored ${file}`);
      if (replaced) console.log(`The data that it replaced is kept for 14 days in ${replaced}`);
      console.log(NEXT_STEP);
    }),
    'after-restore': {
      usage: 'after-restore',
      async run(args) {
        parseArgs({args});
        await finishRestore({env: process.env});
        console.log(NEXT_STEP);
      },
    },
  },
};

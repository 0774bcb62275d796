import {existsSync} from 'node:fs';
import {readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {addDays, DAY_MS, HOUR_MS} from '@pos/core';
import type {Job} from '../area';
import {backUpEmbedded} from './backUp';
import {backupsFolder, SCRATCH_PREFIX} from './files';

const KEPT_DAYS = 14;
const OURS = /^(?:daily|replaced)-(\d{4}-\d\d-\d\d)/;

async function removeExpired(folder: string, today: string): Promise<void> {
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    const path = join(folder, name);
    const day = OURS.exec(name)?.[1];
    const expired = day
      ? addDays(day, KEPT_DAYS) <= today
      : name.startsWith(SCRATCH_PREFIX) && (await stat(path)).mtimeMs < Date.now() - DAY_MS;
    if (expired) await rm(path, {recursive: true, force: true});
  }
}

/** Old copies go first, even if no new one can be made: they hold people who were since erased. */
export const dailyBackup: Job = {
  name: 'daily backup',
  everyMs: HOUR_MS,
  async run({db, settings, sqliteFile, now, log}) {
    const folder = backupsFolder(settings.DATA_DIR);
    const today = new Date(now()).toISOString().slice(0, 10);
    await removeExpired(folder, today);

    const file = join(folder, `daily-${today}.sqlite`);
    if (!sqliteFile || existsSync(file)) return;
    if (!(await db.selectFrom('businesses').select('id').limit(1).executeTakeFirst())) return;
    await backUpEmbedded(sqliteFile, file);
    log.info({file}, 'made the daily backup');
  },
};

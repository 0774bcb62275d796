import {parseArgs} from 'node:util';
import type {Command} from '../area';
import {openServices} from '../services';
import {rebuildReports} from './rebuild';

export const rebuildCommand: Command = {
  usage: 'rebuild-reports',
  async run(args) {
    parseArgs({args});
    const services = await openServices({env: process.env, embedded: 'shared'});
    try {
      const businesses = await services.db.selectFrom('businesses').select('id').execute();
      let entries = 0;
      for (const {id} of businesses) entries += await rebuildReports(services, id);
      console.log(
        `Rebuilt reports. Businesses: ${businesses.length}. Sales and refunds: ${entries}.`,
      );
    } finally {
      await services.close();
    }
  },
};

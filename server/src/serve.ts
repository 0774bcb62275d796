import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import type {Command} from './area';
import {openServices, type Services} from './services';
import {startServer} from './startServer';

/** Serves the API, the app and the shop until the process is told to stop. */
export async function serve(services: Services): Promise<void> {
  const server = await startServer(services, {
    webRoot: fileURLToPath(new URL('../web', import.meta.url)),
  });
  const {PUBLIC_URL, DATA_DIR, DATABASE_URL} = services.settings;
  console.log(`\nMulti Outlet POS is running at ${PUBLIC_URL ?? server.url}`);
  console.log(`Data folder: ${DATA_DIR}${DATABASE_URL ? ' (records are in PostgreSQL)' : ''}`);
  await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await server.stop();
}

export const serveCommand: Command = {
  usage: 'serve',
  async run(args) {
    parseArgs({args});
    await serve(await openServices({env: process.env}));
  },
};

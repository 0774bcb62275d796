import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import type {Command} from './area';
import {EVERY_ADDRESS, lanAddresses, trustSteps} from './http/lan';
import {localTls, type LocalTls} from './http/localAuthority';
import {openServices, type Services} from './services';
import {readSettings} from './settings';
import {startServer} from './startServer';

/** Serves the API, the app and the shop until the process is told to stop. */
export async function serve(services: Services, lan?: LocalTls): Promise<void> {
  const server = await startServer(services, {
    webRoot: fileURLToPath(new URL('../web', import.meta.url)),
    tls: lan,
  });
  const stopping = new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  const {PUBLIC_URL, DATA_DIR, DATABASE_URL} = services.settings;
  const url =
    PUBLIC_URL ?? (lan ? `https://${lan.address}:${new URL(server.url).port}` : server.url);
  console.log(
    [
      `\nMulti Outlet POS is running at ${url}`,
      `Data folder: ${DATA_DIR}${DATABASE_URL ? ' (records are in PostgreSQL)' : ''}`,
      ...(lan ? [await trustSteps(url, lan)] : []),
    ].join('\n'),
  );
  await stopping;
  await server.stop();
}

export const serveCommand: Command = {
  usage: 'serve [--lan]',
  async run(args) {
    const {values} = parseArgs({args, options: {lan: {type: 'boolean'}}});
    if (!values.lan) return serve(await openServices({env: process.env}));
    const env = {...process.env, HOST: process.env.HOST || EVERY_ADDRESS};
    const addresses = lanAddresses(readSettings(env));
    const services = await openServices({env});
    return serve(services, localTls(services.settings.DATA_DIR, addresses));
  },
};

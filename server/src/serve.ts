import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import type {Command} from './area';
import {EVERY_ADDRESS, lanAddresses, trustSteps} from './http/lan';
import {localTls, type LocalTls} from './http/localAuthority';
import {configuredTls} from './http/transport';
import {openServices, type Services} from './services';
import {readSettings} from './settings';
import {startServer} from './startServer';

async function serveUntilStopped(services: Services, lan?: LocalTls): Promise<void> {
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

/** Serves the API, the app and the shop. `prepare` runs first, once the settings are known to be good. */
export async function serve(
  {lan}: {lan?: boolean},
  prepare?: (services: Services) => Promise<void>,
): Promise<void> {
  const env = lan ? {...process.env, HOST: process.env.HOST || EVERY_ADDRESS} : process.env;
  const settings = readSettings(env);
  const addresses = lan && lanAddresses(settings);
  if (!lan) configuredTls(settings);
  const services = await openServices({env});
  let tls: LocalTls | undefined;
  try {
    if (addresses) tls = localTls(settings.DATA_DIR, addresses);
    await prepare?.(services);
  } catch (error) {
    await services.close();
    throw error;
  }
  await serveUntilStopped(services, tls);
}

export const serveCommand: Command = {
  usage: 'serve [--lan]',
  run: args => serve(parseArgs({args, options: {lan: {type: 'boolean'}}}).values),
};

import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {inject, onTestFinished} from 'vitest';
import type {ApiOptions} from '../../server/src/http/buildApi';
import {openServices, type ServiceOptions} from '../../server/src/services';
import {startServer} from '../../server/src/startServer';
import {createDatabase} from './postgres';

export const engine = inject('postgresUrl') ? 'postgres' : 'sqlite';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A new data folder and, in the PostgreSQL run, a new database. */
export async function freshEnvironment(): Promise<NodeJS.ProcessEnv> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'pos-test-'));
  onTestFinished(() => rmSync(DATA_DIR, {recursive: true, force: true}));
  const cluster = inject('postgresUrl');
  return {
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR,
    DATABASE_URL: cluster && (await createDatabase(cluster)),
  };
}

/** The real server on loopback, until the test ends. SQLite is in memory unless `embedded` says otherwise. */
export async function startTestServer(options: Partial<ServiceOptions> & ApiOptions = {}) {
  const env = {...(options.env?.DATA_DIR ? {} : await freshEnvironment()), ...options.env};
  const clock = {offsetMs: 0};
  const services = await openServices({
    embedded: 'memory',
    now: () => Date.now() + clock.offsetMs,
    ...options,
    env,
  });
  const running = await startServer(services, options);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= running.stop());
  onTestFinished(stop);
  return {url: running.url, env, services, clock, stop};
}

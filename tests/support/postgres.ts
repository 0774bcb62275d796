import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {chownSync, mkdtempSync, rmSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {findPostgres} from '../../scripts/testTools.mjs';

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const {port} = server.address() as AddressInfo;
  await new Promise(resolve => server.close(resolve));
  return port;
}

/** A throw-away PostgreSQL cluster on loopback. */
export async function startPostgres({durable = false} = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'pos-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? {uid: idOf('-u'), gid: idOf('-g')} : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) => {
    const path = findPostgres(program);
    if (!path) throw new Error('The tests need PostgreSQL. Install it and try again.');
    execFileSync(path, ['-D', join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
      stdio: 'pipe',
    });
  };

  const port = await freePort();
  const options = `-p ${port} -k ${folder} -h 127.0.0.1 -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', options, 'start');
  const crash = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    start,
    crash,
    remove() {
      crash();
      rmSync(folder, {recursive: true, force: true});
    },
  };
}

/** Returns the address of a new, empty database in the cluster. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `pos_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${clusterUrl}/${name}`;
}

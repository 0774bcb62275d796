import {readdirSync, readFileSync} from 'node:fs';
import type {Envelope} from '@pos/core';
import {fromRoot} from '../../scripts/shell.mjs';

export const FIXTURES = fromRoot('tests/upgrades/fixtures');

/** A server and a till as one release left them, with the till offline and its queue unsent. */
export interface Installation {
  recordedAt: number;
  /** SQL statements that rebuild the SQLite database. */
  database: string[];
  /** The till's storage. */
  device: Record<string, string>;
  signIn: {email: string; deviceKey: string; outletId: string; terminalId: string};
}

const read = <T>(name: string) => JSON.parse(readFileSync(`${FIXTURES}/${name}`, 'utf8')) as T;

export const installationNames = () =>
  readdirSync(FIXTURES).filter(name => name.startsWith('installation-'));
export const readInstallation = (name: string) => read<Installation>(name);
/** One operation of every kind and version that a release has made. */
export const readOperations = () => read<Envelope[]>('operations.json');

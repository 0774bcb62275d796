import type {Announcement} from '@pos/core';
import {sql} from 'kysely';
import pg from 'pg';
import type {Db} from '../db/tables';
import type {Log} from '../log';

type Listener = (announcement: Announcement) => void;

/** Carries live events to the sockets of every server process. */
export interface Bus {
  publish(announcements: Announcement[]): Promise<void>;
  listen(listener: Listener): void;
  close(): Promise<void>;
}

/** Reaches every staff socket of a business, on the topics that it has joined. */
export const businessTopic = (businessId: string) => `business:${businessId}`;

export function inProcessBus(): Bus {
  const listeners: Listener[] = [];
  return {
    async publish(announcements) {
      for (const announcement of announcements)
        for (const listener of listeners) listener(announcement);
    },
    listen: listener => void listeners.push(listener),
    close: async () => void listeners.splice(0),
  };
}

const CHANNEL = 'pos_events';

export async function postgresBus(connectionString: string, db: Db, log: Log): Promise<Bus> {
  const local = inProcessBus();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect() {
    client = new pg.Client({connectionString});
    const noteLoss = (err: unknown) => log.warn({err}, 'lost the connection for live events');
    client.on('error', noteLoss);
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => void connect(), 1000);
    });
    client.on(
      'notification',
      ({payload = ''}) => void local.publish([JSON.parse(payload) as Announcement]),
    );
    await client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(noteLoss);
  }
  await connect();

  return {
    async publish(announcements) {
      if (announcements.length === 0) return;
      const payloads = announcements.map(announcement => JSON.stringify(announcement));
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        db,
      );
    },
    listen: listener => local.listen(listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

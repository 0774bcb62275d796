import type {Migration} from 'kysely';
import type {StaffCaller} from './accounts/caller';
import type {Api} from './http/api';
import type {Projection} from './records/recordTable';
import type {Services} from './services';

/** Runs at start-up and then on a schedule. It must be safe on several processes at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<void>;
}

export interface Command {
  usage: string;
  run(args: string[]): Promise<void>;
}

export interface TopicJoin {
  /** What follows the colon in the topic's name. */
  id: string;
  /** Null for a guest. */
  caller: StaffCaller | null;
  payload: unknown;
}

/** What one part of the product adds to the server. */
export interface Area {
  migrations?: Record<string, Migration>;
  routes?(api: Api, services: Services): void | Promise<void>;
  /** Keeps the area's own tables in step with the records, in the same transaction. */
  project?: Projection;
  /** Who may join `name:id` on the socket. */
  topics?: Record<string, (join: TopicJoin, services: Services) => Promise<boolean>>;
  jobs?: Job[];
  commands?: Record<string, Command>;
}

import type {Kysely} from 'kysely';

/**
 * Areas add their own tables by augmenting this interface. Whatever belongs to a business has a
 * `business_id` column, first in its key. Times are milliseconds since 1970.
 */
export interface Tables {
  secrets: {name: string; value: string};
  businesses: {
    id: string;
    /** Numbers the business's record changes. Updating this row is the business's write lock. */
    counter: number;
    /** Changes when the database is restored, which voids the devices' cursors. */
    history: string;
    restored_at: number | null;
  };
  records: {
    business_id: string;
    key: string;
    kind: string;
    outlet_id: string | null;
    /** Which devices pull it; null for none. */
    audience: string | null;
    seq: number;
    day: string | null;
    parent: string | null;
    at: number;
    /** JSON; null once removed. */
    body: string | null;
    back_office: string | null;
  };
  /** The ids of accepted operations. Their data is not kept. */
  operations: {
    business_id: string;
    id: string;
    kind: string;
    device_id: string;
    received_at: number;
  };
}

export type Db = Kysely<Tables>;

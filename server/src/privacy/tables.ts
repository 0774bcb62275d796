import type {Migration} from 'kysely';

declare module '../db/tables' {
  interface Tables {
    /** Ids, dates and phone marks. It outlives the businesses that it names. */
    erasure_list: {
      id: string;
      at: number;
      /** A `ListEntry` as JSON. */
      entry: string;
      /** What is still to do: delete a business's rows, then clear the embedded database's files. */
      next_step: 'sweep' | 'compact' | 'truncate' | null;
    };
    /** When a business is to be purged (`id` is its own), or a customer's request is overdue. */
    privacy_deadlines: {
      business_id: string;
      kind: 'business' | 'erasureRequest';
      id: string;
      due_at: number;
    };
  }
}

export const privacyMigrations: Record<string, Migration> = {
  '080_erasures': {
    async up({schema}) {
      await schema
        .createTable('erasure_list')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('at', 'bigint', column => column.notNull())
        .addColumn('entry', 'text', column => column.notNull())
        .addColumn('next_step', 'text')
        .execute();
      await schema
        .createIndex('erasure_list_unfinished')
        .on('erasure_list')
        .column('next_step')
        .execute();
      await schema
        .createTable('privacy_deadlines')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('kind', 'text', column => column.notNull())
        .addColumn('id', 'text', column => column.notNull())
        .addColumn('due_at', 'bigint', column => column.notNull())
        .addPrimaryKeyConstraint('privacy_deadlines_key', ['business_id', 'kind', 'id'])
        .execute();
    },
  },
};

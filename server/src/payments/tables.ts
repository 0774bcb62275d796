import type {Migration} from 'kysely';

declare module '../db/tables' {
  interface Tables {
    qris_accounts: {
      business_id: string;
      /** The credentials, encrypted with a key that is not in the database. */
      sealed: string;
    };
    /** The server's dealings with a provider about one dynamic code. */
    qris_watches: {
      business_id: string;
      code_id: string;
      acquirer_id: string;
      reference: string;
      provider_ref: string | null;
      amount: number;
      /** Null once there is nothing more to ask. */
      next_check_at: number | null;
      /** When the code ended unpaid, or was last notified after that. Null while it is live. */
      ended_at: number | null;
    };
  }
}

export const paymentMigrations: Record<string, Migration> = {
  '020_qris': {
    async up({schema}) {
      await schema
        .createTable('qris_accounts')
        .addColumn('business_id', 'text', column => column.primaryKey())
        .addColumn('sealed', 'text', column => column.notNull())
        .execute();
      await schema
        .createTable('qris_watches')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('code_id', 'text', column => column.notNull())
        .addColumn('acquirer_id', 'text', column => column.notNull())
        .addColumn('reference', 'text', column => column.notNull())
        .addColumn('provider_ref', 'text')
        .addColumn('amount', 'bigint', column => column.notNull())
        .addColumn('next_check_at', 'bigint')
        .addColumn('ended_at', 'bigint')
        .addPrimaryKeyConstraint('qris_watches_key', ['business_id', 'code_id'])
        .execute();
      for (const column of ['reference', 'provider_ref', 'next_check_at']) {
        await schema
          .createIndex(`qris_watches_by_${column}`)
          .on('qris_watches')
          .column(column)
          .where(column, 'is not', null)
          .execute();
      }
    },
  },
};

import type {Migration} from 'kysely';

declare module '../db/tables' {
  interface Tables {
    accounts: {
      id: string;
      business_id: string | null;
      email: string;
      name: string;
      password_hash: string;
    };
    /** One person's sign-in on one device. It is kept after it ends, to vouch for queued work. */
    sessions: {
      id: string;
      account_id: string;
      device_id: string;
      refresh_hash: string;
      /** Moves forward with every refresh; 0 once the sign-in was ended. */
      expires_at: number;
    };
  }
}

export const accountMigrations: Record<string, Migration> = {
  '002_accounts': {
    async up({schema}) {
      await schema
        .createTable('accounts')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('business_id', 'text')
        .addColumn('email', 'text', column => column.notNull().unique())
        .addColumn('name', 'text', column => column.notNull())
        .addColumn('password_hash', 'text', column => column.notNull())
        .execute();
      await schema
        .createTable('sessions')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('account_id', 'text', column =>
          column.notNull().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('device_id', 'text', column => column.notNull())
        .addColumn('refresh_hash', 'text', column => column.notNull().unique())
        .addColumn('expires_at', 'bigint', column => column.notNull())
        .execute();
      await schema
        .createIndex('accounts_by_business')
        .on('accounts')
        .column('business_id')
        .execute();
      await schema.createIndex('sessions_by_device').on('sessions').column('device_id').execute();
      await schema.createIndex('sessions_by_account').on('sessions').column('account_id').execute();
    },
  },
};

import type {DevicePlatform} from '@pos/core';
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
    devices: {
      business_id: string;
      id: string;
      outlet_id: string | null;
      terminal_id: string | null;
      platform: DevicePlatform | null;
      last_contact_at: number;
      pending: number;
      parked: number;
      revoked_at: number | null;
    };
    /** Removed when used, withdrawn or expired. */
    invites: {
      business_id: string;
      id: string;
      email: string;
      /** JSON: the role, added permissions and outlets. */
      rights: string;
      code_hash: string;
      expires_at: number;
    };
    password_resets: {account_id: string; code_hash: string; expires_at: number};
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
  '040_devices_and_codes': {
    async up({schema}) {
      await schema
        .createTable('devices')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('id', 'text', column => column.notNull())
        .addColumn('outlet_id', 'text')
        .addColumn('terminal_id', 'text')
        .addColumn('platform', 'text')
        .addColumn('last_contact_at', 'bigint', column => column.notNull())
        .addColumn('pending', 'integer', column => column.notNull())
        .addColumn('parked', 'integer', column => column.notNull())
        .addColumn('revoked_at', 'bigint')
        .addPrimaryKeyConstraint('devices_key', ['business_id', 'id'])
        .execute();
      await schema
        .createTable('invites')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('id', 'text', column => column.notNull())
        .addColumn('email', 'text', column => column.notNull())
        .addColumn('rights', 'text', column => column.notNull())
        .addColumn('code_hash', 'text', column => column.notNull().unique())
        .addColumn('expires_at', 'bigint', column => column.notNull())
        .addPrimaryKeyConstraint('invites_key', ['business_id', 'email'])
        .execute();
      await schema
        .createTable('password_resets')
        .addColumn('account_id', 'text', column =>
          column.primaryKey().references('accounts.id').onDelete('cascade'),
        )
        .addColumn('code_hash', 'text', column => column.notNull().unique())
        .addColumn('expires_at', 'bigint', column => column.notNull())
        .execute();
    },
  },
};

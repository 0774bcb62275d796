import type {Migration} from 'kysely';

export const storageMigrations: Record<string, Migration> = {
  '001_records': {
    async up({schema}) {
      await schema
        .createTable('secrets')
        .addColumn('name', 'text', column => column.primaryKey())
        .addColumn('value', 'text', column => column.notNull())
        .execute();
      await schema
        .createTable('businesses')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('counter', 'bigint', column => column.notNull())
        .addColumn('history', 'text', column => column.notNull())
        .execute();
      await schema
        .createTable('records')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('key', 'text', column => column.notNull())
        .addColumn('kind', 'text', column => column.notNull())
        .addColumn('outlet_id', 'text')
        .addColumn('audience', 'text')
        .addColumn('seq', 'bigint', column => column.notNull())
        .addColumn('day', 'text')
        .addColumn('parent', 'text')
        .addColumn('at', 'bigint', column => column.notNull())
        .addColumn('body', 'text')
        .addColumn('back_office', 'text')
        .addPrimaryKeyConstraint('records_key', ['business_id', 'key'])
        .execute();
      await schema
        .createIndex('records_pull')
        .on('records')
        .columns(['business_id', 'audience', 'seq', 'day'])
        .where('audience', 'is not', null)
        .execute();
      await schema
        .createIndex('records_children')
        .on('records')
        .columns(['business_id', 'parent', 'at'])
        .where('parent', 'is not', null)
        .execute();
      await schema
        .createIndex('records_by_day')
        .on('records')
        .columns(['business_id', 'kind', 'day', 'outlet_id'])
        .execute();
      await schema
        .createTable('operations')
        .addColumn('business_id', 'text', column => column.notNull())
        .addColumn('id', 'text', column => column.notNull())
        .addColumn('kind', 'text', column => column.notNull())
        .addColumn('device_id', 'text', column => column.notNull())
        .addColumn('received_at', 'bigint', column => column.notNull())
        .addPrimaryKeyConstraint('operations_key', ['business_id', 'id'])
        .execute();
    },
  },
  '070_restored_at': {
    up: ({schema}) => schema.alterTable('businesses').addColumn('restored_at', 'bigint').execute(),
  },
};

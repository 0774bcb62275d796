import {
  FLAGS_PER_PAGE,
  keyOf,
  OPEN_FLAGS,
  Workspace,
  type Flag,
  type Inbox,
  type InboxItem,
  type Reader,
} from '@pos/core';
import {staffCaller} from '../accounts/guard';
import type {Area} from '../area';
import {recordFrom, recordSource, selectRecords} from '../records/read';

function withSides(books: Reader, flag: Flag): InboxItem {
  const named = (name: string) => String(flag.values[name] ?? '');
  const saleId =
    named('saleId') || books.get('order', named('orderId'))?.saleId || flag.operationId;
  const sales = [named('otherSaleId'), saleId].flatMap(id => books.get('sale', id) ?? []);
  const shifts = [named('otherShiftId'), named('shiftId')].flatMap(
    id => books.get('shift', id) ?? [],
  );
  const firstLines = new Set(sales[0]?.lines.map(line => line.id));
  return {
    ...flag,
    sales: sales.map(({id, receiptNo, total, at, cashierId, terminalId}) => {
      return {id, receiptNo, total, at, cashierId, terminalId};
    }),
    shifts: shifts.map(({id, cashierId, terminalId, openedAt, closing}) => {
      return {id, cashierId, terminalId, openedAt, closing};
    }),
    doubledLineIds: sales[1]?.lines.map(line => line.id).filter(id => firstLines.has(id)) ?? [],
  };
}

export const flagsArea: Area = {
  routes(api, {db}) {
    api.get(
      '/flags',
      {
        config: {access: ['manage']},
        schema: {description: `The owner's inbox: the newest ${FLAGS_PER_PAGE} unresolved flags.`},
      },
      async (request): Promise<Inbox> => {
        const {businessId} = staffCaller(request);
        const open = selectRecords(db, businessId).where('parent', '=', keyOf('flag', OPEN_FLAGS));
        const rows = await open.orderBy('at', 'desc').limit(FLAGS_PER_PAGE).execute();
        const {total} = await open
          .clearSelect()
          .select(query => query.fn.countAll<number>().as('total'))
          .executeTakeFirstOrThrow();
        const flags = await new Workspace(recordSource(db, businessId)).run(books =>
          rows.map(row => withSides(books, recordFrom<'flag'>(row))),
        );
        return {flags, total};
      },
    );
  },
};

import {field, keyOf, type PointHistory} from '@pos/core';
import * as z from 'zod';
import {staffCaller} from '../accounts/guard';
import type {Area} from '../area';
import {ApiError} from '../http/errors';
import {readRecord, recordFrom, selectRecords} from '../records/read';

const PAGE_SIZE = 50;

export const membersArea: Area = {
  routes(api, {db}) {
    // A member belongs to the whole business, so the ledger covers every outlet.
    api.get(
      '/members/:id/points',
      {
        config: {access: ['crm']},
        schema: {
          params: z.object({id: field.id}),
          querystring: z.object({page: z.coerce.number().int().min(0).max(100_000).default(0)}),
        },
      },
      async (request): Promise<PointHistory> => {
        const {businessId} = staffCaller(request);
        const member = await readRecord(db, businessId, 'member', request.params.id);
        if (!member) throw new ApiError(404, 'not_found', 'There is no such member.');
        const rows = await selectRecords(db, businessId)
          .where('parent', '=', keyOf('pointEntry', member.aliasOf ?? member.id))
          .orderBy('at', 'desc')
          .orderBy('seq', 'desc')
          .offset(request.query.page * PAGE_SIZE)
          .limit(PAGE_SIZE + 1)
          .execute();
        return {
          entries: rows.slice(0, PAGE_SIZE).map(recordFrom<'pointEntry'>),
          more: rows.length > PAGE_SIZE,
        };
      },
    );
  },
};

import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {resolveFlag} from '../raiseFlag';

export const FLAGS_PER_PAGE = 200;

export const resolveFlags = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['manage'],
  schema: z.object({flagIds: z.array(field.text(300)).min(1).max(FLAGS_PER_PAGE)}),
  reads: ({data}) => data.flagIds.map(id => keyOf('flag', id)),
  effect({data, at}, books) {
    for (const id of data.flagIds) resolveFlag(books, id, at);
  },
});

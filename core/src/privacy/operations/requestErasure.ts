import {defineOperation} from '../../operations/defineOperation';
import {tillRequestFields} from '../records';

/** A customer asked at the till. The request takes the operation's id. */
export const requestErasure = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell', 'seller', 'crm'],
  schema: tillRequestFields,
  effect: ({id, outletId, at, data}, books) =>
    books.put('erasureRequest', {...data, id, outletId, at, source: 'till'}),
});

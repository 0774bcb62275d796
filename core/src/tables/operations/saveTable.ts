import {defineEdit} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {tableFields} from '../records';

export const saveTable = defineEdit({
  kind: 'table',
  permissions: ['manage'],
  fields: tableFields,
  initial: ({outletId}) => ({
    outletId,
    code: null,
    hidden: false,
    seatedAt: null,
    joinedInto: null,
  }),
  check(table, _previous, op) {
    if (table.outletId !== op.outletId) throw new Refusal('other_outlet', {kind: 'table'});
    if (table.hidden && table.seatedAt !== null)
      throw new Refusal('table_taken', {label: table.label});
  },
});

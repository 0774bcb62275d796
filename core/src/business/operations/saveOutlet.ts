import {mustGet} from '../../operations/books';
import {defineEdit} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {OUTLET_DEFAULTS, outletFields} from '../records';

export const saveOutlet = defineEdit({
  kind: 'outlet',
  permissions: ['manage'],
  fields: outletFields,
  initial: () => OUTLET_DEFAULTS,
  check(next, previous, op, books) {
    // An outlet is closed from another open one, so one always stays open, even in a race.
    const closing = previous?.active && !next.active;
    if (closing && (op.outletId === next.id || !mustGet(books, 'outlet', op.outletId).active)) {
      throw new Refusal('close_from_other_outlet');
    }
  },
});

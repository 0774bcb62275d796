import {mustGet} from '../../operations/books';
import {defineEdit} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {terminalFields} from '../records';

export const saveTerminal = defineEdit({
  kind: 'terminal',
  permissions: ['manage'],
  fields: terminalFields,
  initial: () => ({active: true}),
  check(next, previous, _op, books) {
    mustGet(books, 'outlet', next.outletId);
    if (previous && previous.outletId !== next.outletId) {
      throw new Refusal('other_outlet', {kind: 'terminal'});
    }
    if (previous?.active && !next.active && books.children('terminal', next.outletId).length < 2) {
      throw new Refusal('last_terminal');
    }
  },
});

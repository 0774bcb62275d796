import {defineEdit, parseOrRefuse} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {ORDER_TYPES} from '../../orders/terms';
import * as field from '../../records/fields';
import {CHARGED_FEES, feeFields, MOST_FEES} from '../records';

export const saveFee = defineEdit({
  kind: 'fee',
  permissions: ['manage'],
  fields: feeFields,
  initial: () => ({orderTypes: [...ORDER_TYPES], hidden: false}),
  check(next, _previous, _op, books) {
    parseOrRefuse(field.rate, next);
    const others = books.children('fee', CHARGED_FEES).filter(fee => fee.id !== next.id);
    if (!next.hidden && others.length >= MOST_FEES)
      throw new Refusal('too_many_fees', {limit: MOST_FEES});
  },
});

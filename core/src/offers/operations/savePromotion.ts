import {defineEdit, parseOrRefuse} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import * as field from '../../records/fields';
import {promotionFields} from '../records';

export const savePromotion = defineEdit({
  kind: 'promotion',
  permissions: ['manage'],
  fields: promotionFields,
  initial: () => ({minSpend: 0, outletIds: [], needsVoucher: false, hidden: false}),
  check(next, previous) {
    parseOrRefuse(field.rate, next);
    if (next.endsOn < next.startsOn) throw new Refusal('ends_before_start');
    // Otherwise one discount could be taken twice: once by choice and once by an issued code.
    if (previous?.needsVoucher && !next.needsVoucher) throw new Refusal('voucher_promotion_stays');
  },
});

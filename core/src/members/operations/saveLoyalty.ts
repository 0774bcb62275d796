import {defineEdit} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {LOYALTY_ID, loyaltyFields} from '../records';

export const saveLoyalty = defineEdit({
  kind: 'loyalty',
  permissions: ['manage'],
  fields: loyaltyFields,
  initial: () => ({earnPer: 0, redeemValue: 0}),
  check(next) {
    if (next.id !== LOYALTY_ID) throw new Refusal('not_found', {kind: 'loyalty'});
  },
});

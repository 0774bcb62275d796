import {defineEdit} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {priceLevelFields} from '../records';

export const savePriceLevel = defineEdit({
  kind: 'priceLevel',
  permissions: ['manage'],
  fields: priceLevelFields.omit({position: true}),
  initial: op => ({position: op.at, hidden: false}),
  check(next) {
    if (next.position === 0 && next.hidden) throw new Refusal('first_level_stays');
  },
});

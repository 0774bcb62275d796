import {defineEdit} from '../../operations/defineEdit';
import {OUTLET_DEFAULTS, outletFields} from '../records';

export const saveOutlet = defineEdit({
  kind: 'outlet',
  permissions: ['manage'],
  fields: outletFields,
  initial: () => OUTLET_DEFAULTS,
});

import {defineEdit} from '../../operations/defineEdit';
import {Refusal} from '../../operations/refusal';
import {businessFields} from '../records';

export const saveBusiness = defineEdit({
  kind: 'business',
  permissions: ['manage'],
  fields: businessFields,
  check(_next, previous) {
    if (!previous) throw new Refusal('not_found', {kind: 'business'});
  },
});

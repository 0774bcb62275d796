import {defineEdit} from '../../operations/defineEdit';
import {categoryFields} from '../records';

export const saveCategory = defineEdit({
  kind: 'category',
  permissions: ['manage'],
  fields: categoryFields,
  initial: () => ({hidden: false}),
});

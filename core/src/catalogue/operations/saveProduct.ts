import {defineOperation} from '../../operations/defineOperation';
import {keyOf} from '../../records';
import {applyProductEdit, productEditSchema} from '../edits';

export const saveProduct = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['manage'],
  schema: productEditSchema,
  reads: ({data}) => [keyOf('product', data.id)],
  effect({data}, books) {
    books.put('product', applyProductEdit(books.get('product', data.id), data));
  },
});

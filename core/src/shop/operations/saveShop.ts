import {mustGet} from '../../operations/books';
import {defineEdit} from '../../operations/defineEdit';
import {shopFields} from '../records';

export const saveShop = defineEdit({
  kind: 'shop',
  permissions: ['manage'],
  fields: shopFields,
  check: (shop, _previous, _op, books) => void mustGet(books, 'outlet', shop.id),
});

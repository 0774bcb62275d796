import {saveCategory} from './saveCategory';
import {savePriceLevel} from './savePriceLevel';
import {saveProduct} from './saveProduct';

export const catalogueOperations = {
  'category.save': saveCategory,
  'priceLevel.save': savePriceLevel,
  'product.save': saveProduct,
};

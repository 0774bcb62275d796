import type {Category, Product, Variant} from '../catalogue/records';
import type {OrderLine} from './terms';

interface Choice {
  product: Product;
  variant: Variant;
  category: Category | undefined;
}

export function newLine(
  {product, variant, category}: Choice,
  line: Pick<OrderLine, 'id' | 'qtyMilli' | 'unitPrice'>,
): OrderLine {
  return {
    ...line,
    productId: product.id,
    variantId: variant.id,
    name: product.name,
    variantName: variant.name,
    categoryId: category?.id ?? null,
    categoryName: category?.name ?? '',
    note: '',
    tracked: product.tracked,
    commissionRule: product.commission,
  };
}

export const lineTitle = (line: Pick<OrderLine, 'name' | 'variantName'>) =>
  line.variantName ? `${line.name} (${line.variantName})` : line.name;

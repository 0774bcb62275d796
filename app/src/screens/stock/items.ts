import {
  findByCode,
  lineTitle,
  searchProducts,
  visibleVariants,
  type CatalogueItem,
  type Product,
  type StockItem,
} from '@pos/core';
import {useMemo} from 'react';
import {useVisible} from '../../hooks/useCatalogue';
import {useRecord} from '../../hooks/useRecords';

export function useTrackedProducts(): Product[] {
  const products = useVisible('product');
  return useMemo(() => products.filter(product => product.tracked), [products]);
}

/** What a code stands for, or else the variants of every product that the words find. */
export function findItems(products: Product[], typed: string): CatalogueItem[] {
  const coded = typed.trim() === '' ? [] : findByCode(products, typed);
  if (coded.length > 0) return coded;
  return searchProducts(products, typed, null).flatMap(product =>
    visibleVariants(product).map(variant => ({product, variant})),
  );
}

export const titleOf = ({product, variant}: CatalogueItem) =>
  lineTitle({name: product.name, variantName: variant.name});

export function titleIn(product: Product | undefined, variantId: string): string {
  const variant = product?.variants.find(({id}) => id === variantId);
  return product && variant ? titleOf({product, variant}) : '';
}

export const useTitle = ({productId, variantId}: StockItem) =>
  titleIn(useRecord('product', productId), variantId);

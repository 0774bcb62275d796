import {
  levelsInOrder,
  newLine,
  Refusal,
  unitPrice,
  type CatalogueItem,
  type OrderLine,
  type Terms,
} from '@pos/core';
import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {showFailure} from '../../components/notices';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {cartEdited, type ContactDetails, type Edits, type LineChange} from '../../features/cart';
import {
  checkEdits,
  linesOf,
  termsOf,
  withChange,
  withLevel,
  withLine,
  type Draft,
} from '../../features/cartEdits';
import type {AppState} from '../../features/store';
import {useDefaultTerms} from '../../hooks/useCart';
import type {DeviceStore} from '../../sync/deviceStore';
import {newId} from '../../utils/newId';

export const priceAt = (store: DeviceStore, levelId: string, {product, variant}: CatalogueItem) =>
  unitPrice(product, variant, {
    outletId: store.position.outletId ?? '',
    levelId,
    firstLevelId: levelsInOrder(store.list('priceLevel'))[0]?.id ?? '',
  });

export type CartActions = ReturnType<typeof useCartActions>;

/**
 * Each action reads the cart afresh, so that scans faster than the screen are all counted. It
 * returns false, having said why, when the edit is refused.
 */
export function useCartActions() {
  const redux = useStore<AppState>();
  const {store} = useDevice();
  const outletId = useTill().outlet.id;
  const defaults = useDefaultTerms();

  return useMemo(() => {
    function edit(make: (draft: Draft) => Partial<Edits>): boolean {
      const {cart} = redux.getState();
      if (cart.outletId !== outletId) return false;
      const draft = {cart, saved: store.get('order', cart.orderId), defaults};
      try {
        const edits = make(draft);
        checkEdits(draft, edits);
        redux.dispatch(cartEdited(edits));
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        showFailure(error);
        return false;
      }
    }

    function linePriceAt(levelId: string, {productId, variantId}: OrderLine) {
      const product = store.get('product', productId);
      const variant = product?.variants.find(({id}) => id === variantId);
      return product && variant ? priceAt(store, levelId, {product, variant}) : null;
    }

    return {
      add: (item: CatalogueItem, qtyMilli: number, note = '') =>
        edit(draft => {
          const {name, categoryId, soldByWeight} = item.product;
          const price = priceAt(store, termsOf(draft).priceLevelId, item);
          if (price === null) throw new Refusal('no_price', {name});
          const category = store.get('category', categoryId ?? '');
          const line = newLine({...item, category}, {id: newId(), qtyMilli, unitPrice: price});
          return withLine(draft, {...line, note}, soldByWeight);
        }),
      change: (lineId: string, change: LineChange) =>
        edit(draft => withChange(draft, lineId, change)),
      step: (lineId: string, byMilli: number) =>
        edit(draft => {
          const now = linesOf(draft).find(line => line.id === lineId)?.qtyMilli ?? 0;
          return withChange(draft, lineId, {qtyMilli: now + byMilli});
        }),
      choose: (terms: Partial<Terms>) => edit(({cart}) => ({terms: {...cart.terms, ...terms}})),
      chooseLevel: (levelId: string) =>
        edit(draft => withLevel(draft, levelId, line => linePriceAt(levelId, line))),
      setContact: (contact: ContactDetails) => edit(() => ({contact})),
    };
  }, [redux, store, outletId, defaults]);
}

import {
  findByCode,
  isSoldAt,
  ONE_UNIT,
  Refusal,
  visibleVariants,
  type CatalogueItem,
  type Product,
} from '@pos/core';
import {useMemo, useRef} from 'react';
import {showFailure} from '../../components/notices';
import {useDevice} from '../../context/DeviceContext';
import type {ShowDialog} from './dialogs';
import type {CartActions} from './useCartActions';

export type ItemEntry = ReturnType<typeof useItemEntry>;

/** Turns a tap or a code into a line, asking for the variant or the weight where it must. */
export function useItemEntry(actions: CartActions, show: ShowDialog) {
  const {store, loop} = useDevice();
  const storing = useRef<Promise<void> | null>(null);

  return useMemo(() => {
    function pick(item: CatalogueItem): void {
      if (item.product.soldByWeight) show({name: 'weight', item});
      else if (storing.current) void storing.current.then(() => actions.add(item, ONE_UNIT));
      else actions.add(item, ONE_UNIT);
    }

    function offer(items: CatalogueItem[]): void {
      const [only, another] = items;
      if (another) show({name: 'item', items});
      else if (only) pick(only);
    }

    function miss(code: string, known: CatalogueItem | undefined): Refusal {
      if (known) return new Refusal('not_sold_here', {name: known.product.name});
      const {state, progress} = loop.status;
      const loading = state === 'connecting' || progress?.step === 'receiving';
      return new Refusal(loading ? 'catalogue_loading' : 'unknown_code', {code});
    }

    /** Returns why not, when the code gives nothing to sell. */
    function lookUp(code: string): Refusal | null {
      const known = findByCode(store.list('product'), code);
      const items = known.filter(({product}) => isSoldAt(product, store.position.outletId ?? ''));
      offer(items);
      return items.length > 0 ? null : miss(code, known[0]);
    }

    return {
      pick,
      lookUp,
      tap: (product: Product) =>
        offer(visibleVariants(product).map(variant => ({product, variant}))),
      scan(code: string): void {
        const refusal = lookUp(code);
        if (refusal) showFailure(refusal);
      },
      /** Runs one save or sale at a time. What is scanned meanwhile goes to the order after it. */
      async exclusively(work: () => Promise<void>): Promise<void> {
        if (storing.current) return;
        storing.current = work().finally(() => (storing.current = null));
        await storing.current;
      },
    };
  }, [actions, show, store, loop]);
}

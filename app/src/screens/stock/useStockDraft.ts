import {
  formatQuantity,
  ONE_UNIT,
  parseQuantity,
  STOCK_FORM_LINES,
  type CatalogueItem,
} from '@pos/core';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {showWarning} from '../../components/notices';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {useAppSelector} from '../../features/hooks';
import {
  stockDraftChanged,
  stockDraftEnded,
  type DraftLine,
  type StockDraft,
} from '../../features/stockDrafts';
import type {AppState} from '../../features/store';
import {translate} from '../../i18n/useText';
import {newId} from '../../utils/newId';
import type {FormKind} from './forms';

const blankDraft = (): StockDraft => ({id: newId(), note: '', toOutletId: null, lines: []});

export function useStockDraft(kind: FormKind) {
  const redux = useStore<AppState>();
  const {store} = useDevice();
  const key = `${useTill().outlet.id}/${kind}`;
  const [blank, setBlank] = useState(blankDraft);
  const draftIn = (state: AppState) => state.stockDrafts.drafts[key] ?? blank;

  /** Starts from the store's draft, since two scans can come before the screen redraws. */
  function change(changes: (draft: StockDraft) => Partial<StockDraft>) {
    const draft = draftIn(redux.getState());
    redux.dispatch(stockDraftChanged({key, draft: {...draft, ...changes(draft)}}));
  }

  return {
    draft: useAppSelector(draftIn),
    change,
    /** Brings the item's line to the top. A scan also counts one more, unless the item is weighed. */
    add: ({product, variant}: CatalogueItem, scanned: boolean) =>
      change(({lines}) => {
        const others = lines.filter(line => line.variantId !== variant.id);
        if (others.length >= STOCK_FORM_LINES) {
          showWarning(translate('stock.formFull', {limit: STOCK_FORM_LINES}));
          return {};
        }
        const at = store.now();
        const line = lines.find(({variantId}) => variantId === variant.id) ?? {
          productId: product.id,
          variantId: variant.id,
          quantity: '',
          at,
          adds: lines[0]?.adds ?? false,
          reason: lines[0]?.reason ?? '',
        };
        if (!scanned || product.soldByWeight) return {lines: [line, ...others]};
        const quantity = formatQuantity((parseQuantity(line.quantity) ?? 0) + ONE_UNIT);
        return {lines: [{...line, quantity, at}, ...others]};
      }),
    changeLine: (variantId: string, changes: Partial<DraftLine>) =>
      change(({lines}) => ({
        lines: lines.map(line =>
          line.variantId === variantId
            ? {...line, ...changes, ...('quantity' in changes && {at: store.now()})}
            : line,
        ),
      })),
    removeLine: (variantId: string) =>
      change(({lines}) => ({lines: lines.filter(line => line.variantId !== variantId)})),
    end() {
      redux.dispatch(stockDraftEnded(key));
      setBlank(blankDraft());
    },
  };
}

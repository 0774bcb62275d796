import {
  checkVoucher,
  ONE_UNIT,
  promotionObstacle,
  Refusal,
  stockId,
  sum,
  type OrderLine,
} from '@pos/core';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {isLocked} from '../../features/cartEdits';
import {useAppSelector} from '../../features/hooks';
import type {CartOrder} from '../../hooks/useCart';
import {useMember} from '../../hooks/useMember';
import {useFiledRecord} from '../../hooks/useRecords';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useText} from '../../i18n/useText';
import type {DeviceStore} from '../../sync/deviceStore';

/** Who the order in the cart is for, as typed or else as saved. */
export function useContact(orderId: string) {
  const typed = useAppSelector(({cart}) => (cart.orderId === orderId ? cart.contact : null));
  const saved = useFiledRecord('contact', orderId);
  return typed ?? saved ?? null;
}

/** What staff call an order: its tables and its customer. Empty when it has neither. */
export function useOrderName(orderId: string, tableIds: string[], memberId: string | null) {
  const t = useText();
  const {store} = useDevice();
  const contact = useContact(orderId);
  const member = useMember(memberId);
  const labels = tableIds.flatMap(id => store.get('table', id)?.label ?? []).join(' + ');
  const table = /^\d/.test(labels) ? t('order.table', {labels}) : labels;
  return [table, contact?.name || member?.name].filter(Boolean).join(' · ');
}

/** The stock on hand of each variant of which the lines want more. */
export function useShortages(lines: readonly OrderLine[]): Map<string, number> {
  const {store} = useDevice();
  const outletId = useTill().outlet.id;
  useStoreValue(store, () => store.version('stock'));
  const wanted = new Map<string, number>();
  for (const {tracked, variantId, qtyMilli} of lines)
    if (tracked) wanted.set(variantId, (wanted.get(variantId) ?? 0) + qtyMilli);
  const shortages = new Map<string, number>();
  for (const [variantId, qtyMilli] of wanted) {
    const onHand = store.get('stock', stockId(outletId, variantId))?.qtyMilli ?? 0;
    if (qtyMilli > onHand) shortages.set(variantId, onHand);
  }
  return shortages;
}

export const offerMoment = (store: DeviceStore) => ({
  outletId: store.position.outletId ?? '',
  day: store.today(),
});

/** Why an offer that was valid when it was chosen no longer is. A saved promotion is a promise. */
export function lapsedOffer(store: DeviceStore, {terms, saved}: CartOrder): Refusal | null {
  if (isLocked(saved)) return null;
  const moment = offerMoment(store);
  const voucher = terms.voucher && checkVoucher(store, terms.voucher.code, moment);
  if (voucher instanceof Refusal) return voucher;
  const promotion = terms.promotion && store.get('promotion', terms.promotion.id);
  if (!promotion || promotion.id === saved?.terms.promotion?.id) return null;
  return (
    promotionObstacle(promotion, moment) && new Refusal('promotion_over', {name: promotion.name})
  );
}

/** A weighed piece counts as one. */
export const itemCount = (lines: readonly OrderLine[]) =>
  sum(lines, ({qtyMilli}) => (qtyMilli % ONE_UNIT === 0 ? qtyMilli / ONE_UNIT : 1));

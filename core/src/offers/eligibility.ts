import type {Reader} from '../operations/books';
import {Refusal} from '../operations/refusal';
import type {Terms} from '../orders/terms';
import type {Promotion, Voucher} from './records';

export interface OfferMoment {
  outletId: string;
  /** The outlet's business day. */
  day: string;
}

export function promotionState({hidden, startsOn, endsOn}: Promotion, day: string) {
  if (hidden) return 'withdrawn';
  if (day < startsOn) return 'not_started';
  return day > endsOn ? 'expired' : 'running';
}

/** Why a promotion does not run here and now, or null when it does. */
export function promotionObstacle(promotion: Promotion, {outletId, day}: OfferMoment) {
  const state = promotionState(promotion, day);
  if (state !== 'running') return state;
  const {outletIds} = promotion;
  return outletIds.length === 0 || outletIds.includes(outletId) ? null : 'other_outlet';
}

/** The promotions that a cashier may pick without a code. */
export const choosablePromotions = (promotions: readonly Promotion[], moment: OfferMoment) =>
  promotions.filter(offer => !offer.needsVoucher && promotionObstacle(offer, moment) === null);

/** A promotion as an order's terms copy it. */
export const offerTerms = ({id, name, kind, value, minSpend}: Promotion) => ({
  id,
  name,
  kind,
  value,
  minSpend,
});

export function voucherState(voucher: Voucher, promotion: Promotion, day: string) {
  if (voucher.usedSaleId !== null) return 'used';
  return day > voucher.expiresOn ? 'expired' : promotionState(promotion, day);
}

/** What a code gives an order, or the `voucher_…` refusal that says why it gives nothing. */
export function checkVoucher(
  books: Reader,
  typed: string,
  moment: OfferMoment,
): NonNullable<Terms['voucher']> | Refusal {
  const code = typed.trim().toUpperCase();
  const voucher = books.get('voucher', code);
  const promotion = voucher && books.get('promotion', voucher.promotionId);
  if (!voucher || !promotion) return new Refusal('voucher_unknown', {code});
  const state = voucherState(voucher, promotion, moment.day);
  const obstacle = state === 'running' ? promotionObstacle(promotion, moment) : state;
  return obstacle ? new Refusal(`voucher_${obstacle}`, {code}) : {...offerTerms(promotion), code};
}

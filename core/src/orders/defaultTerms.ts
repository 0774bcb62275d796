import type {Outlet} from '../business/records';
import type {Fee} from '../offers/records';
import type {OrderType, Terms} from './terms';

/** What a new order is priced by until someone chooses otherwise. */
export function defaultTerms(
  outlet: Outlet,
  fees: readonly Fee[],
  priceLevelId: string,
  type: OrderType,
): Terms {
  return {
    type,
    priceLevelId,
    memberId: null,
    promotion: null,
    voucher: null,
    fees: fees.filter(fee => !fee.hidden).map(({hidden, ...fee}) => fee),
    taxBps: outlet.taxBps,
    taxLabel: outlet.taxLabel,
  };
}

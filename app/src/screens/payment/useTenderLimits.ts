import {LOYALTY_ID, pointsRedeemed, QRIS_ACCOUNT_ID, redeemablePoints, type Bill} from '@pos/core';
import {useTill} from '../../context/TillContext';
import type {Checkout} from '../../hooks/useCheckout';
import {useMember} from '../../hooks/useMember';
import {useRecord, useRecords} from '../../hooks/useRecords';
import {useSyncStatus} from '../../hooks/useSync';
import type {TextKey} from '../../i18n/allTexts';
import type {ChosenTender} from './readEntry';

export type Obstacles = Partial<Record<ChosenTender, TextKey>>;

/** How much each tender can pay of a bill, and why some cannot be used now. */
export function useTenderLimits({order}: Checkout, {due}: Bill) {
  const {business, outlet} = useTill();
  const member = useMember(order.terms.memberId);
  const redeemValue = useRecord('loyalty', LOYALTY_ID)?.redeemValue ?? 0;
  const staticQris = useRecord('staticQris', outlet.id);
  const account = useRecord('qrisAccount', QRIS_ACCOUNT_ID);
  const offline = useSyncStatus().state === 'offline';
  // Points leave the balance only with a sale, so those on any unfinished order are spoken for.
  const promised = useRecords('order')
    .filter(({terms}) => terms.memberId === order.terms.memberId)
    .flatMap(({payments}) => payments);
  const balance = (member?.points ?? 0) - pointsRedeemed(promised);
  const points = redeemablePoints(balance, redeemValue, due);

  const obstacles: Obstacles = {};
  if (!staticQris) obstacles.qris_static = 'qris.noStatic';
  if (offline) obstacles.qris_dynamic = 'qris.needsInternet';
  else if (!account && !business.demo) obstacles.qris_dynamic = 'error.qris_not_set_up';
  if (redeemValue === 0) obstacles.points = 'payment.pointsOff';
  else if (!member) obstacles.points = 'error.points_need_member';
  else if (points === 0) obstacles.points = 'payment.noPoints';

  const {cashRounding} = outlet;
  return {due, cashRounding, redeemValue, points, balance, staticQris, obstacles};
}

import {isBeingServed, isOverdue, oldestFirst} from '@pos/core';
import {useNow} from '../../hooks/useNow';
import {useRecords} from '../../hooks/useRecords';

export function useGuestOrders() {
  const now = useNow(15_000);
  const orders = useRecords('order').filter(isBeingServed).sort(oldestFirst);
  const pending = orders.filter(order => order.fulfilment === 'pending_accept');
  return {
    now,
    pending,
    underway: orders.filter(order => !pending.includes(order)),
    overdue: pending.filter(order => isOverdue(order, now)),
  };
}

import {formatQuantity, stockState, type StockState} from '@pos/core';
import {memo} from 'react';
import {useText} from '../i18n/useText';
import {Badge, type Accent} from './Card';

const ACCENTS: Record<StockState, Accent> = {
  ok: 'success',
  low: 'warning',
  out: 'danger',
  negative: 'danger',
};

export const StockBadge = memo(function StockBadge({qtyMilli}: {qtyMilli: number}) {
  const t = useText();
  const state = stockState(qtyMilli);
  return (
    <Badge
      accent={ACCENTS[state]}
      label={t(`stockState.${state}`, {quantity: formatQuantity(qtyMilli)})}
    />
  );
});

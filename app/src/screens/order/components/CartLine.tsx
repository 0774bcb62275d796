import {
  formatQuantity,
  formatRupiah,
  lineTitle,
  ONE_UNIT,
  timesQuantity,
  type OrderLine,
} from '@pos/core';
import {memo} from 'react';
import {View} from 'react-native';
import {Stepper} from '../../../components/Stepper';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import type {OrderParts} from './parts';

interface CartLineProps extends Pick<OrderParts, 'actions' | 'show'> {
  line: OrderLine;
  /** Added to a saved order, and not yet saved itself. */
  isNew: boolean;
  locked: boolean;
  /** The stock on hand, when the order wants more. */
  shortMilli: number | undefined;
}

export const CartLine = memo(function CartLine(props: CartLineProps) {
  const {line, isNew, locked, shortMilli, actions, show} = props;
  const t = useText();
  const name = lineTitle(line);
  const step = (byMilli: number) => (locked ? undefined : () => actions.step(line.id, byMilli));
  return (
    <View role="group" aria-label={name} className="flex-row items-center border-b border-line">
      <Tappable
        onPress={locked ? undefined : () => show({name: 'line', lineId: line.id})}
        className="min-h-16 flex-1 justify-center py-2 pr-2">
        <Txt className="font-bold">
          {name}
          {isNew && (
            <Txt look="caption" tone="brandInk">
              {`  ${t('order.new')}`}
            </Txt>
          )}
        </Txt>
        <Txt look="money">
          {formatRupiah(timesQuantity(line.unitPrice, line.qtyMilli))}
          {line.qtyMilli !== ONE_UNIT && (
            <Txt look="small" tone="muted">{`  @ ${formatRupiah(line.unitPrice)}`}</Txt>
          )}
        </Txt>
        {line.note !== '' && (
          <Txt look="small" tone="muted" numberOfLines={3} className="italic">
            {line.note}
          </Txt>
        )}
        {shortMilli !== undefined && (
          <Txt look="small" tone="warningInk">
            {t('order.short', {qty: formatQuantity(shortMilli)})}
          </Txt>
        )}
      </Tappable>
      <Stepper
        value={formatQuantity(line.qtyMilli)}
        fewerLabel={t('order.fewer', {name})}
        moreLabel={t('order.more', {name})}
        onFewer={step(-ONE_UNIT)}
        onMore={step(ONE_UNIT)}
      />
    </View>
  );
});

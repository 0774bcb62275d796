import {formatRupiah, formatTime, isBill, lineTitle, priceOf, type Order} from '@pos/core';
import {memo, useState} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {isLocked} from '../../../features/cartEdits';
import {useRecords} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {useOrderName} from '../orderFacts';
import type {OrderParts} from './parts';

const PAGE = 30;
const NAMED_LINES = 3;

export const OpenOrdersButton = memo(function OpenOrdersButton({show}: Pick<OrderParts, 'show'>) {
  const t = useText();
  const count = useRecords('order').filter(isBill).length;
  return (
    <View>
      <IconButton
        icon="clipboard-text-clock-outline"
        tone="brandInk"
        className="bg-brand/10"
        label={t('order.openOrdersCount', {count})}
        onPress={() => show({name: 'orders'})}
      />
      {count > 0 && (
        <View
          aria-hidden
          pointerEvents="none"
          className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-brand px-1 py-0.5">
          <Txt look="caption" tone="white">
            {count}
          </Txt>
        </View>
      )}
    </View>
  );
});

function OrderRow(props: {order: Order; onOpen: () => void; onCancel: () => void}) {
  const {id, tableIds, terms, lines, createdAt} = props.order;
  const t = useText();
  const time = formatTime(createdAt, useTill().outlet.timeZone);
  const type = t(`orderType.${terms.type}`);
  const title = useOrderName(id, tableIds, terms.memberId) || type;
  const items = lines.slice(0, NAMED_LINES).map(lineTitle).join(', ');
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <RowCard
          title={title}
          subtitle={`${time} · ${items}${lines.length > NAMED_LINES ? ', …' : ''}`}
          onPress={props.onOpen}>
          <Txt look="money">{formatRupiah(priceOf(props.order).total)}</Txt>
        </RowCard>
      </View>
      <IconButton
        icon="trash-can-outline"
        tone="dangerInk"
        label={t('order.cancelNamed', {name: title})}
        disabled={isLocked(props.order)}
        onPress={props.onCancel}
      />
    </View>
  );
}

export function OpenOrdersSheet({cart, flow, show}: OrderParts) {
  const t = useText();
  const submit = useSubmit();
  const [shown, setShown] = useState(PAGE);
  const [cancelling, setCancelling] = useState<{id: string; order: Order} | null>(null);
  const orders = useRecords('order')
    .filter(isBill)
    .sort((a, b) => b.createdAt - a.createdAt);

  async function cancel(id: string, order: Order) {
    const data = {orderId: order.id, lineIds: order.lines.map(line => line.id)};
    if (!(await submit([{id, kind: 'order.cancel', data}]))) return;
    if (order.id === cart.orderId) cart.startNext();
    setCancelling(null);
  }

  return (
    <Sheet
      icon="clipboard-text-clock-outline"
      title={t('order.openOrders')}
      onClose={() => show(null)}>
      <View className="gap-2">
        {orders.slice(0, shown).map(order => (
          <OrderRow
            key={order.id}
            order={order}
            onOpen={() => flow.open({orderId: order.id})}
            onCancel={() => setCancelling({id: newId(), order})}
          />
        ))}
      </View>
      {orders.length === 0 && (
        <Empty icon="clipboard-text-clock-outline" message={t('order.noOpenOrders')} />
      )}
      {orders.length > shown && (
        <Button
          kind="tinted"
          label={t('order.olderOrders')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      {cancelling && (
        <ConfirmSheet
          title={t('order.cancelTitle')}
          message={t('order.cancelBody', {total: formatRupiah(priceOf(cancelling.order).total)})}
          confirmLabel={t('order.cancelConfirm')}
          onConfirm={() => cancel(cancelling.id, cancelling.order)}
          onClose={() => setCancelling(null)}
        />
      )}
    </Sheet>
  );
}

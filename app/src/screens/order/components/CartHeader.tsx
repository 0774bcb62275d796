import {ORDER_TYPES, type OrderType} from '@pos/core';
import {memo} from 'react';
import {View} from 'react-native';
import {Banner, RowCard} from '../../../components/Card';
import {Segmented} from '../../../components/Chips';
import {useText} from '../../../i18n/useText';
import {useContact} from '../orderFacts';
import type {OrderParts} from './parts';

interface CartHeaderProps extends Pick<OrderParts, 'actions' | 'show'> {
  orderId: string;
  type: OrderType;
  locked: boolean;
}

/** The order's type, and where a delivery goes. */
export const CartHeader = memo(function CartHeader(props: CartHeaderProps) {
  const {orderId, type, locked, actions, show} = props;
  const t = useText();
  const contact = useContact(orderId);

  function chooseType(chosen: OrderType) {
    if (actions.choose({type: chosen}) && chosen === 'delivery' && !contact?.address)
      show({name: 'contact'});
  }

  return (
    <View className="gap-2 pb-1">
      {locked && <Banner accent="warning" message={t('order.locked')} />}
      <Segmented
        label={t('order.type')}
        options={ORDER_TYPES.map(value => ({value, label: t(`orderType.${value}`)}))}
        value={type}
        onChange={chooseType}
      />
      {type === 'delivery' && (
        <RowCard
          icon="moped-outline"
          title={contact?.address || t('order.addAddress')}
          subtitle={[contact?.name, contact?.phone].filter(Boolean).join(' · ')}
          onPress={() => show({name: 'contact'})}
        />
      )}
    </View>
  );
});

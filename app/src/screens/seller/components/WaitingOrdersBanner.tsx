import {can} from '@pos/core';
import {useRoute} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {useTill} from '../../../context/TillContext';
import {useText} from '../../../i18n/useText';
import {useOpenView} from '../../../navigations/view';
import {useGuestOrders} from '../useGuestOrders';

/** Cashiers see it too, so that they can fetch a seller. */
export function WaitingOrdersBanner() {
  const t = useText();
  const openView = useOpenView();
  const {staff} = useTill();
  const {pending, overdue} = useGuestOrders();
  const inQueue = useRoute().name === 'Seller';
  if (pending.length === 0 || inQueue || !can(staff, ['seller', 'sell'])) return null;
  const late = overdue.length > 0;
  return (
    <View className="px-4 pt-2">
      <Banner
        accent={late ? 'danger' : 'brand'}
        message={
          late
            ? t('seller.overdue', {orders: overdue.length})
            : t('seller.waiting', {orders: pending.length})
        }>
        {can(staff, ['seller']) && (
          <Button
            kind="quiet"
            className="-my-3"
            label={t('seller.open')}
            onPress={() => openView('Seller')}
          />
        )}
      </Banner>
    </View>
  );
}

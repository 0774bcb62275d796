import {FlatList} from 'react-native';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useTill} from '../../context/TillContext';
import {useRecord} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import {TicketCard} from './components/TicketCard';
import {useGuestOrders} from './useGuestOrders';

export default function SellerScreen() {
  const t = useText();
  const shop = useRecord('shop', useTill().outlet.id);
  const {now, pending, underway} = useGuestOrders();
  return (
    <Screen title={t('view.Seller')}>
      <FlatList
        data={[...pending, ...underway]}
        keyExtractor={order => `${order.id}/${order.fulfilment}`}
        contentContainerClassName={COLUMN}
        ListEmptyComponent={
          <Empty
            icon="shopping-outline"
            message={t(shop?.enabled ? 'seller.empty' : 'seller.off')}
          />
        }
        renderItem={({item}) => <TicketCard order={item} now={now} />}
      />
    </Screen>
  );
}

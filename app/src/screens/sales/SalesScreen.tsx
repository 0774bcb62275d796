import {formatRupiah, formatTime} from '@pos/core';
import {useState} from 'react';
import {FlatList} from 'react-native';
import {RowCard} from '../../components/Card';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty, Loading} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {useFiledRecords} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import {ReceiptSheet} from './components/ReceiptSheet';

export default function SalesScreen() {
  const t = useText();
  const {outlet} = useTill();
  const sales = useFiledRecords('sale', useDevice().store.today());
  const [saleId, setSaleId] = useState<string | null>(null);
  return (
    <Screen title={t('view.Sales')}>
      <FlatList
        data={[...(sales ?? [])].sort((a, b) => b.at - a.at)}
        contentContainerClassName={COLUMN}
        ListEmptyComponent={
          sales ? <Empty icon="receipt-text-outline" message={t('sales.empty')} /> : <Loading />
        }
        renderItem={({item}) => (
          <RowCard
            icon="receipt-text-outline"
            title={formatTime(item.at, outlet.timeZone)}
            subtitle={item.receiptNo}
            onPress={() => setSaleId(item.id)}>
            <Txt look="money">{formatRupiah(item.total)}</Txt>
          </RowCard>
        )}
      />
      {saleId && <ReceiptSheet saleId={saleId} onClose={() => setSaleId(null)} />}
    </Screen>
  );
}

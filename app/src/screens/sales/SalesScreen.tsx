import {dayInReceiptNumber, findSaleEntries, formatDay, type SaleEntry} from '@pos/core';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {SearchBar} from '../../components/Input';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty, Fetched} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useSalesOfDay, useToday, useUnsentIds} from '../../hooks/useSalesOfDay';
import {useLanguage, useText} from '../../i18n/useText';
import {PrintsWaiting} from '../printer/components/PrintsWaiting';
import {DayStepper} from './components/DayStepper';
import {ReceiptSheet} from './components/ReceiptSheet';
import {SaleRow} from './components/SaleRow';

export default function SalesScreen() {
  const t = useText();
  const language = useLanguage();
  const today = useToday();
  const [chosenDay, setDay] = useState<string | null>(null);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<SaleEntry | null>(null);
  const day = chosenDay ?? today;
  const query = useSalesOfDay(day, today);
  const unsent = useUnsentIds();

  function searchFor(typed: string) {
    setSearch(typed);
    const named = dayInReceiptNumber(typed);
    if (named) setDay(named < today ? named : null);
  }

  return (
    <Screen title={t('view.Sales')}>
      <View className="w-full max-w-3xl gap-3 self-center px-4 pt-4">
        <SearchBar label={t('sales.search')} value={search} onChangeText={searchFor} />
        <DayStepper day={day} today={today} onChange={setDay} />
        <PrintsWaiting />
      </View>
      <Fetched query={query}>
        {entries => (
          <FlatList
            data={findSaleEntries(entries, search)}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={COLUMN}
            ListHeaderComponent={
              <Txt role="heading" aria-level={2} look="caption" tone="muted" className="px-1">
                {day === today ? t('common.today') : formatDay(day, language)}
              </Txt>
            }
            ListEmptyComponent={
              <Empty
                icon="receipt-text-outline"
                message={t(search.trim() ? 'sales.noMatch' : 'sales.empty')}
              />
            }
            renderItem={({item}) => (
              <SaleRow entry={item} pending={unsent.has(item.id)} onPress={() => setOpened(item)} />
            )}
          />
        )}
      </Fetched>
      {opened && (
        <ReceiptSheet
          saleId={opened.saleId}
          refundId={opened.state === 'refund' ? opened.id : undefined}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}

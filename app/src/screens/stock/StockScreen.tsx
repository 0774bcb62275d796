import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from '../../components/Chips';
import {Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useText} from '../../i18n/useText';
import type {StockProps} from '../../navigations/stock/StockStack';
import {Levels} from './components/Levels';
import {StockForm} from './components/StockForm';
import {FORM_KINDS, type Costs} from './forms';
import {useTrackedProducts} from './items';

const TABS = ['levels', ...FORM_KINDS] as const;

export function StockScreen({navigation}: StockProps<'StockHome'>) {
  const t = useText();
  const products = useTrackedProducts();
  const [tab, setTab] = useState<(typeof TABS)[number]>('levels');
  // Held here so that they outlast a change of tab. They are never stored before the purchase is.
  const [costs, setCosts] = useState<Costs>({});
  if (products.length === 0) {
    return (
      <Screen title={t('view.Stock')}>
        <Empty icon="warehouse" message={t('stock.nothingTracked')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('view.Stock')}>
      {/* The pills wrap, because a phone would hide Transfer and Adjustment beyond its edge. */}
      <View
        role="radiogroup"
        aria-label={t('view.Stock')}
        className="w-full max-w-3xl flex-row flex-wrap gap-2 self-center px-4 pt-4">
        {TABS.map(name => (
          <Chip
            key={name}
            label={t(`stock.tab.${name}`)}
            selected={name === tab}
            onPress={() => setTab(name)}
          />
        ))}
      </View>
      {tab === 'levels' ? (
        <Levels products={products} onOpen={item => navigation.navigate('Ledger', item)} />
      ) : (
        <StockForm
          key={tab}
          kind={tab}
          products={products}
          costs={costs}
          onCosts={setCosts}
          onSaved={() => setTab('levels')}
        />
      )}
    </Screen>
  );
}

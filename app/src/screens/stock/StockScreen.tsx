import {useState} from 'react';
import {View} from 'react-native';
import {Chips} from '../../components/Chips';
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
  // Each save draws the pills anew, which scrolls them back to Levels.
  const [saves, setSaves] = useState(0);
  const showLevels = () => {
    setTab('levels');
    setSaves(saves + 1);
  };
  if (products.length === 0) {
    return (
      <Screen title={t('view.Stock')}>
        <Empty icon="warehouse" message={t('stock.nothingTracked')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('view.Stock')}>
      <View className="w-full max-w-3xl self-center px-4 pt-4">
        <Chips
          key={saves}
          label={t('view.Stock')}
          options={TABS.map(value => ({value, label: t(`stock.tab.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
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
          onSaved={showLevels}
        />
      )}
    </Screen>
  );
}

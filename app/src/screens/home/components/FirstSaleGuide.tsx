import {View} from 'react-native';
import {RowCard} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useOpenShift} from '../../../hooks/useOpenShift';
import {useText} from '../../../i18n/useText';
import {useOpenView} from '../../../navigations/view';

export function FirstSaleGuide({hasProducts}: {hasProducts: boolean}) {
  const t = useText();
  const openView = useOpenView();
  const steps = [
    {name: 'product', view: 'Products', icon: 'numeric-1-circle-outline', done: hasProducts},
    {
      name: 'shift',
      view: 'Shift',
      icon: 'numeric-2-circle-outline',
      done: useOpenShift() !== undefined,
    },
    {name: 'sale', view: 'Sell', icon: 'numeric-3-circle-outline', done: false},
  ] as const;
  return (
    <View className="gap-2">
      <Txt look="caption" tone="brandInk">
        {t('home.guide')}
      </Txt>
      {steps.map(({name, view, icon, done}) => (
        <RowCard
          key={name}
          title={t(`home.guide.${name}`)}
          subtitle={t(done ? 'home.guide.done' : `home.guide.${name}Hint`)}
          icon={done ? 'check' : icon}
          accent={done ? 'success' : 'brand'}
          onPress={() => openView(view)}
        />
      ))}
    </View>
  );
}

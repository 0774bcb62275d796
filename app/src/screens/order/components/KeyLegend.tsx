import {memo} from 'react';
import {View} from 'react-native';
import {Txt} from '../../../components/Txt';
import type {TextKey} from '../../../i18n/allTexts';
import {useText} from '../../../i18n/useText';

const KEYS: [string, TextKey][] = [
  ['↑ ↓ Enter', 'common.add'],
  ['PgUp PgDn', 'order.quantity'],
  ['F2', 'order.editLine'],
  ['F3', 'order.openOrders'],
  ['F4', 'order.member'],
  ['F6', 'money.discount'],
  ['F7', 'common.save'],
  ['F8', 'order.exactCash'],
  ['F9', 'order.pay'],
];

export const KeyLegend = memo(function KeyLegend() {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 border-t border-line px-4 py-2">
      {KEYS.map(([key, label]) => (
        <Txt key={key} look="small" tone="muted">
          <Txt look="small" tone="brandInk" className="font-extrabold">
            {key}
          </Txt>{' '}
          {t(label)}
        </Txt>
      ))}
    </View>
  );
});

import {groupThousands, nextBanknotes} from '@pos/core';
import {View} from 'react-native';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';

/** Each button takes its amount at once. */
export function QuickCash({exact, onTake}: {exact: number; onTake: (tendered: number) => unknown}) {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-2">
      {[exact, ...nextBanknotes(exact)].map(amount => (
        <Tappable
          key={amount}
          onPress={() => void onTake(amount)}
          className="min-h-12 grow items-center justify-center rounded-xl border border-successInk/50 bg-success/10 px-2">
          <Txt look="money" tone="successInk">
            {amount === exact ? t('payment.exact') : groupThousands(amount)}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}

import {formatRupiah} from '@pos/core';
import {View} from 'react-native';
import {Txt} from '../../../components/Txt';

/** The figure that the cashier must not miss. Change is on orange. */
export function Strip({label, amount, quiet}: {label: string; amount: number; quiet?: boolean}) {
  const tone = quiet ? 'chipInk' : 'white';
  return (
    <View
      role="group"
      aria-label={label}
      aria-live="polite"
      className={`flex-row items-center justify-between gap-3 rounded-2xl px-4 py-2 ${quiet ? 'bg-chip' : 'bg-warning'}`}>
      <Txt look="caption" tone={tone} className="shrink">
        {label}
      </Txt>
      <Txt look="figure" tone={tone}>
        {formatRupiah(amount)}
      </Txt>
    </View>
  );
}

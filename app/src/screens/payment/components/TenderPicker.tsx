import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import type {ChosenTender} from '../readEntry';
import {useCheckoutKeys} from '../useCheckoutKeys';
import type {Obstacles} from '../useTenderLimits';

const ICONS: Record<ChosenTender, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
  qris_static: 'qrcode',
  qris_dynamic: 'qrcode-scan',
  points: 'star-outline',
};
const TENDERS = Object.keys(ICONS) as ChosenTender[];

interface TenderPickerProps {
  value: ChosenTender;
  obstacles: Obstacles;
  onChange: (tender: ChosenTender) => void;
}

/** A tender that cannot be used can still be chosen, which shows why not. */
export function TenderPicker({value, obstacles, onChange}: TenderPickerProps) {
  const t = useText();
  const move = (step: number) =>
    onChange(TENDERS.at((TENDERS.indexOf(value) + step) % TENDERS.length) ?? value);
  useCheckoutKeys({ArrowDown: () => move(1), ArrowUp: () => move(-1)});
  return (
    <View
      role="radiogroup"
      aria-label={t('payment.tender')}
      className="flex-row flex-wrap rounded-2xl bg-chip">
      {TENDERS.map(tender => {
        const chosen = tender === value;
        const tone = chosen ? 'white' : obstacles[tender] ? 'chipInk' : 'ink';
        return (
          <Tappable
            key={tender}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(tender)}
            className={`min-h-12 w-1/3 items-center justify-center rounded-2xl px-1 py-1 ${chosen ? 'bg-brand' : ''}`}>
            <Icon name={obstacles[tender] ? 'cancel' : ICONS[tender]} size={20} tone={tone} />
            <Txt
              look="small"
              tone={tone}
              className={`text-center ${obstacles[tender] ? '' : 'font-bold'}`}>
              {t(`tender.${tender}`)}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

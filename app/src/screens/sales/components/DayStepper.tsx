import {addDays} from '@pos/core';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {useText} from '../../../i18n/useText';
import {DayPicker} from '../../../platform/DayPicker';

interface DayStepperProps {
  day: string;
  today: string;
  /** Null is today, whichever day that becomes. */
  onChange: (day: string | null) => void;
}

export function DayStepper({day, today, onChange}: DayStepperProps) {
  const t = useText();
  const goTo = (next: string) => onChange(next < today ? next : null);
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-left"
        tone="brandInk"
        className="bg-brand/10"
        label={t('sales.dayBefore')}
        onPress={() => goTo(addDays(day, -1))}
      />
      <View className="flex-1">
        <DayPicker label={t('sales.day')} value={day} onChange={goTo} />
      </View>
      <IconButton
        icon="chevron-right"
        tone="brandInk"
        className="bg-brand/10"
        label={t('sales.dayAfter')}
        disabled={day >= today}
        onPress={() => goTo(addDays(day, 1))}
      />
    </View>
  );
}

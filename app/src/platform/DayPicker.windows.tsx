import {calendarDay, formatDay} from '@pos/core';
import {View} from 'react-native';
import {IconButton} from '../components/Button';
import {Txt} from '../components/Txt';
import {useLanguage} from '../i18n/useText';
import type {DayPickerProps} from './DayPicker';

/** Steps by day and by month, since the native date picker has no view on Windows. */
export function DayPicker({label, value, onChange}: DayPickerProps) {
  const language = useLanguage();
  const step = (by: number, unit: 'day' | 'month') => {
    const day = calendarDay(value).add(by, unit).format('YYYY-MM-DD');
    return {label: `${label}: ${formatDay(day, language)}`, onPress: () => onChange(day)};
  };
  return (
    <View className="flex-row items-center rounded-xl border border-field bg-card">
      <IconButton icon="chevron-double-left" {...step(-1, 'month')} />
      <IconButton icon="chevron-left" {...step(-1, 'day')} />
      <Txt look="strong" className="flex-1 text-center">
        {formatDay(value, language)}
      </Txt>
      <IconButton icon="chevron-right" {...step(1, 'day')} />
      <IconButton icon="chevron-double-right" {...step(1, 'month')} />
    </View>
  );
}

import {useTheme} from '../context/ThemeContext';
import type {DayPickerProps} from './DayPicker';

export function DayPicker({label, value, onChange}: DayPickerProps) {
  const {dark} = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      onChange={({target}) => target.value && onChange(target.value)}
      style={{colorScheme: dark ? 'dark' : 'light', fontFamily: 'system-ui, sans-serif'}}
      className="box-border min-h-[52px] w-full min-w-0 rounded-xl border border-solid border-field bg-card px-3.5 text-base font-semibold text-ink"
    />
  );
}

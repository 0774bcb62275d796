import {formatDay} from '@pos/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState} from 'react';
import {Button} from '../components/Button';
import {useTheme} from '../context/ThemeContext';
import {useLanguage} from '../i18n/useText';

export interface DayPickerProps {
  label: string;
  /** `YYYY-MM-DD` */
  value: string;
  onChange: (day: string) => void;
}

export function DayPicker({label, value, onChange}: DayPickerProps) {
  const language = useLanguage();
  const {dark} = useTheme();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        icon="calendar-outline"
        label={formatDay(value, language)}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          accessibilityLabel={label}
          value={dayjs(value).toDate()}
          themeVariant={dark ? 'dark' : 'light'}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(dayjs(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}

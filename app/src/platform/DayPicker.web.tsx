import {formatDay} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Txt} from '../components/Txt';
import {useTheme} from '../context/ThemeContext';
import {useLanguage} from '../i18n/useText';
import type {DayPickerProps} from './DayPicker';

/** A browser may put the month first, so the day is spelled out over its digits until it is typed. */
export function DayPicker({label, value, onChange}: DayPickerProps) {
  const {dark} = useTheme();
  const language = useLanguage();
  const [typing, setTyping] = useState(false);
  return (
    <View className="justify-center">
      <input
        type="date"
        aria-label={label}
        value={value}
        max="9999-12-31"
        onChange={({target}) => target.value && onChange(target.value)}
        onClick={({currentTarget}) => typing || currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{colorScheme: dark ? 'dark' : 'light'}}
        className="box-border min-h-[52px] w-full min-w-0 rounded-xl border border-solid border-field bg-card px-3.5 text-base font-semibold text-ink"
      />
      {!typing && (
        <View aria-hidden pointerEvents="none" className="absolute left-3 right-9 bg-card p-0.5">
          <Txt look="strong" numberOfLines={1}>
            {formatDay(value, language)}
          </Txt>
        </View>
      )}
    </View>
  );
}

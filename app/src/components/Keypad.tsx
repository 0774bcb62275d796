import {View} from 'react-native';
import {useText} from '../i18n/useText';
import {CARD} from './Card';
import {Icon} from './Icon';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['000', '0', 'back'],
];

/** Edits a string of digits. */
export function Keypad({value, onChange}: {value: string; onChange: (digits: string) => void}) {
  const t = useText();
  const press = (key: string) =>
    onChange(key === 'back' ? value.slice(0, -1) : (value + key).replace(/^0+(?=\d)/, ''));
  return (
    <View className="gap-2">
      {ROWS.map(row => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map(key => (
            <Tappable
              key={key}
              aria-label={key === 'back' ? t('common.backspace') : key}
              onPress={() => press(key)}
              className={`${CARD} h-[52px] flex-1 items-center justify-center`}>
              {key === 'back' ? <Icon name="backspace-outline" /> : <Txt look="title">{key}</Txt>}
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

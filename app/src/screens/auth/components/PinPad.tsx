import {useRef, useState} from 'react';
import {TextInput, View} from 'react-native';
import {CARD} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {showFailure} from '../../../components/notices';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {PIN_LENGTH} from '../../../utils/pinLock';

const ROWS = ['123', '456', '789'];
const PLACES = Array.from({length: PIN_LENGTH}, (_, index) => index);

interface PinPadProps {
  /** Called at the last digit. The pad empties when it has finished. */
  onEntered: (pin: string) => unknown;
  problem?: string;
  disabled?: boolean;
}

/** Takes a PIN by touch or from a keyboard. No field holds it, so no browser offers to save it. */
export function PinPad({onEntered, problem, disabled}: PinPadProps) {
  const t = useText();
  const keyboard = useRef<TextInput>(null);
  // Keys can come faster than redraws.
  const digits = useRef('');
  const [count, setCount] = useState(0);

  function show(pin: string) {
    digits.current = pin;
    setCount(pin.length);
  }
  function change(pin: string) {
    keyboard.current?.focus();
    if (disabled || digits.current.length === PIN_LENGTH) return;
    show(pin.slice(0, PIN_LENGTH));
    if (digits.current.length < PIN_LENGTH) return;
    void Promise.resolve(onEntered(digits.current))
      .catch(showFailure)
      .then(() => show(''));
  }
  const add = (typed: string) => change(digits.current + typed.replace(/\D/g, ''));
  const erase = () => change(digits.current.slice(0, -1));

  const key = (digit: string) => (
    <Tappable
      key={digit}
      disabled={disabled}
      onPress={() => add(digit)}
      className={`${CARD} h-14 flex-1 items-center justify-center`}>
      <Txt look="title">{digit}</Txt>
    </Tappable>
  );
  return (
    <View className="gap-2">
      <View className="h-12 flex-row items-center justify-center gap-4">
        {PLACES.map(place => (
          <View
            key={place}
            className={`h-4 w-4 rounded-full border-2 border-brandInk ${place < count ? 'bg-brandInk' : ''}`}
          />
        ))}
        <TextInput
          ref={keyboard}
          accessibilityLabel={t('pin.label')}
          autoFocus
          autoComplete="off"
          inputMode="none"
          showSoftInputOnFocus={false}
          value=""
          onChangeText={add}
          onKeyPress={({nativeEvent}) => nativeEvent.key === 'Backspace' && erase()}
          className="absolute inset-0 opacity-0"
        />
      </View>
      <Txt role="alert" look="small" tone="dangerInk" className="min-h-5 text-center">
        {problem}
      </Txt>
      {ROWS.map(row => (
        <View key={row} className="flex-row gap-2">
          {[...row].map(key)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <View className="flex-1 border border-transparent" />
        {key('0')}
        <Tappable
          aria-label={t('common.backspace')}
          onPress={erase}
          className="h-14 flex-1 items-center justify-center border border-transparent">
          <Icon name="backspace-outline" />
        </Tappable>
      </View>
    </View>
  );
}

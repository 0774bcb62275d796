import type {Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Txt} from '../../../components/Txt';
import {useTheme} from '../../../context/ThemeContext';
import {useText} from '../../../i18n/useText';

interface AmountBoxProps extends TextInputProps {
  label: string;
  error?: string;
  onChangeText: (typed: string) => void;
  ref: Ref<TextInput>;
}

/** Takes a keyboard's keys, and leaves the on-screen keyboard down in favour of the keypad. */
export function AmountBox({label, error, ...input}: AmountBoxProps) {
  const t = useText();
  const {colors} = useTheme();
  return (
    <View className="gap-1.5">
      <View
        className={`flex-row items-center gap-2 rounded-2xl border-2 bg-card pl-4 ${error ? 'border-dangerInk' : 'border-brandInk'}`}>
        <Txt aria-hidden look="caption" tone="brandInk" className="max-w-20">
          {label}
        </Txt>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoFocus
          inputMode="none"
          autoComplete="off"
          submitBehavior="submit"
          blurOnSubmit={false}
          placeholderTextColor={colors.muted}
          className="min-h-[52px] w-0 flex-1 text-right text-[26px] font-black text-ink web:outline-none"
          {...input}
        />
        <IconButton
          icon="close-circle-outline"
          tone="dangerInk"
          label={t('common.clear')}
          disabled={!input.value}
          onPress={() => input.onChangeText('')}
        />
      </View>
      {error ? (
        <Txt role="alert" look="small" tone="dangerInk">
          {error}
        </Txt>
      ) : null}
    </View>
  );
}

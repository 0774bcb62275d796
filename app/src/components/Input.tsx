import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useText} from '../i18n/useText';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Txt} from './Txt';

export function Labelled({
  label,
  error,
  hint,
  className = '',
  children,
}: {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
  children: ReactNode;
}) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Txt aria-hidden look="caption" tone="brandInk">
        {label}
      </Txt>
      {children}
      {error || hint ? (
        <Txt role={error ? 'alert' : undefined} look="small" tone={error ? 'dangerInk' : 'muted'}>
          {error || hint}
        </Txt>
      ) : null}
    </View>
  );
}

interface BoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function InputBox({label, invalid, leading, trailing, onFocus, onBlur, ...props}: BoxProps) {
  const {colors} = useTheme();
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-dangerInk' : focused ? 'border-brandInk' : 'border-field';
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2 rounded-xl bg-card ${focused ? 'border-2 pl-[13px]' : 'border pl-3.5'} ${border}`}>
      {leading}
      <TextInput
        // Windows ignores aria-label on a text input.
        accessibilityLabel={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.hint}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        className="min-h-12 w-0 flex-1 py-3 pr-3 text-base font-semibold text-ink web:outline-none"
        {...props}
      />
      {trailing}
    </View>
  );
}

export interface InputProps extends Omit<BoxProps, 'invalid'> {
  error?: string;
  hint?: string;
  /** Shows "Rp" and a number pad. */
  money?: boolean;
}

export function Input({error, hint, money, className, secureTextEntry, ...props}: InputProps) {
  const t = useText();
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={props.label} error={error} hint={hint} className={className}>
      <InputBox
        invalid={Boolean(error)}
        {...(money && {inputMode: 'numeric', leading: <Txt tone="muted">Rp</Txt>})}
        {...(secureTextEntry && {
          secureTextEntry: !revealed,
          autoCapitalize: 'none',
          trailing: (
            <IconButton
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              tone="muted"
              label={t('common.showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          ),
        })}
        {...props}
      />
    </Labelled>
  );
}

export function SearchBar({
  value,
  onChangeText,
  trailing,
  ...props
}: BoxProps & {value: string; onChangeText: (text: string) => void}) {
  const t = useText();
  return (
    <InputBox
      value={value}
      onChangeText={onChangeText}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="magnify" tone="muted" />}
      trailing={
        value ? (
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : (
          trailing
        )
      }
      {...props}
    />
  );
}

import {ScrollView, View} from 'react-native';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({label, selected, onPress, role = 'radio'}: ChipProps) {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-12 min-w-12 items-center justify-center rounded-full px-4 ${selected ? 'bg-brand' : 'bg-chip'}`}>
      <Txt tone={selected ? 'white' : 'chipInk'} className="font-bold">
        {label}
      </Txt>
    </Tappable>
  );
}

/** One choice among pills that scroll sideways. */
export function Chips<T>({label, options, value, onChange}: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** One choice among a few that share the width. */
export function Segmented<T>({label, options, value, onChange}: ChoiceProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-chip">
      {options.map(option => (
        <Tappable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-12 flex-1 items-center justify-center rounded-2xl px-2 ${option.value === value ? 'bg-brand' : ''}`}>
          <Txt
            look="small"
            tone={option.value === value ? 'white' : 'chipInk'}
            className="text-center font-bold">
            {option.label}
          </Txt>
        </Tappable>
      ))}
    </View>
  );
}

import {Picker} from '@react-native-picker/picker';
import {View} from 'react-native';
import type {Option} from '../components/Chips';
import {useTheme} from '../context/ThemeContext';

export interface SelectBoxProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
}

export function SelectBox<T>({label, options, value, onChange}: SelectBoxProps<T>) {
  const {colors} = useTheme();
  return (
    <View className="overflow-hidden rounded-xl border border-field bg-card px-2">
      <Picker
        aria-label={label}
        // Values travel as positions, because the platforms' pickers turn them into text.
        selectedValue={String(options.findIndex(option => option.value === value))}
        onValueChange={position => {
          const option = options[Number(position)];
          if (option) onChange(option.value);
        }}
        dropdownIconColor={colors.muted}
        itemStyle={{color: colors.ink, height: 120}}
        style={{
          minHeight: 50,
          borderWidth: 0,
          fontSize: 16,
          fontWeight: '600',
          color: colors.ink,
          backgroundColor: colors.card,
        }}>
        {options.map((option, position) => (
          <Picker.Item key={position} value={String(position)} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

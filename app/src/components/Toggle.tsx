import {View} from 'react-native';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is an easy target. */
export function Toggle({label, hint, value, onChange}: ToggleProps) {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3">
      <View className="flex-1">
        <Txt look="strong">{label}</Txt>
        {hint ? (
          <Txt look="small" tone="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-brand' : 'items-start bg-hint'}`}>
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tappable>
  );
}

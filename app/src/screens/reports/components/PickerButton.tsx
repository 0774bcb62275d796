import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';

interface PickerButtonProps {
  label: string;
  value: string;
  icon: IconName;
  onPress: () => void;
}

export function PickerButton({label, value, icon, onPress}: PickerButtonProps) {
  return (
    <Tappable
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      className="min-h-12 max-w-sm shrink grow flex-row items-center gap-2 rounded-2xl border border-field bg-card pl-3 pr-2">
      <Icon name={icon} size={20} tone="brandInk" />
      <Txt numberOfLines={1} className="shrink grow font-bold">
        {value}
      </Txt>
      <Icon name="chevron-down" size={20} tone="muted" />
    </Tappable>
  );
}

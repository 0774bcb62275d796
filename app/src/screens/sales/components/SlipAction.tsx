import {Icon, type IconName} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';

interface SlipActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A button with its label below its icon, so that three fit across a small phone. */
export function SlipAction({icon, label, onPress}: SlipActionProps) {
  return (
    <Tappable
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center rounded-2xl bg-brand/10 px-1 py-1.5">
      <Icon name={icon} size={20} tone="brandInk" />
      <Txt look="small" tone="brandInk" className="text-center font-bold">
        {label}
      </Txt>
    </Tappable>
  );
}

import {View} from 'react-native';
import {IconButton} from './Button';
import {Txt} from './Txt';

interface StepperProps {
  value: string;
  fewerLabel: string;
  moreLabel: string;
  /** A step that is left out is disabled. */
  onFewer?: () => void;
  onMore?: () => void;
}

export function Stepper({value, fewerLabel, moreLabel, onFewer, onMore}: StepperProps) {
  return (
    <View className="flex-row items-center rounded-xl bg-brand/10">
      <IconButton
        icon="minus"
        tone="brandInk"
        label={fewerLabel}
        disabled={!onFewer}
        onPress={() => onFewer?.()}
      />
      <Txt look="money" className="min-w-6 text-center">
        {value}
      </Txt>
      <IconButton
        icon="plus"
        tone="brandInk"
        label={moreLabel}
        disabled={!onMore}
        onPress={() => onMore?.()}
      />
    </View>
  );
}

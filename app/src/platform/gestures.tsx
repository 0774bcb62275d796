import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

export {GestureHandlerRootView as GestureRoot} from 'react-native-gesture-handler';

export interface LongPressProps {
  onLongPress: () => void;
  /** Gets the props for its own pressable. */
  children: (pressable: {onLongPress: () => void}) => ReactNode;
}

// A pressable with a long-press handler does not also fire its tap on release.
const SWALLOW_TAP = {onLongPress: () => undefined};

export function LongPressArea({onLongPress, children}: LongPressProps) {
  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={Gesture.LongPress().runOnJS(true).onStart(onLongPress)}>
      <View collapsable={false} className="grow">
        {children(SWALLOW_TAP)}
      </View>
    </GestureDetector>
  );
}

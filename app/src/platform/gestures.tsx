import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

export {GestureHandlerRootView as GestureRoot} from 'react-native-gesture-handler';

export interface LongPressProps {
  onLongPress: () => void;
  /** Gets what its own pressable needs. */
  children: (pressable: {onLongPress?: () => void}) => ReactNode;
}

export function LongPressArea({onLongPress, children}: LongPressProps) {
  return (
    <GestureDetector gesture={Gesture.LongPress().runOnJS(true).onStart(onLongPress)}>
      <View collapsable={false} className="grow">
        {children({})}
      </View>
    </GestureDetector>
  );
}

import {useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

export {GestureHandlerRootView as GestureRoot} from 'react-native-gesture-handler';

export interface LongPressProps {
  onPress: () => void;
  onLongPress: () => void;
  /** Gets the handlers for its own pressable. */
  children: (handlers: {onPress: () => void; onLongPress?: () => void}) => ReactNode;
}

const CLICK_AFTER_RELEASE_MS = 200;

export function LongPressArea({onPress, onLongPress, children}: LongPressProps) {
  // A browser still sends a click when the long press is released.
  const held = useRef(false);
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => {
      held.current = true;
      onLongPress();
    })
    .onFinalize(() => void setTimeout(() => (held.current = false), CLICK_AFTER_RELEASE_MS));
  return (
    <GestureDetector touchAction="pan-y" gesture={gesture}>
      <View collapsable={false} className="grow">
        {children({onPress: () => void (held.current || onPress())})}
      </View>
    </GestureDetector>
  );
}

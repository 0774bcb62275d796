import type {LongPressProps} from './gestures';

// Gesture Handler's root view throws on Windows.
export {View as GestureRoot} from 'react-native';

export const LongPressArea = ({children, ...handlers}: LongPressProps) => children(handlers);

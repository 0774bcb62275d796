// Gesture Handler throws on Windows, and on the web it would add a quarter to the first load.
import type {LongPressProps} from './gestures';

export {View as GestureRoot} from 'react-native';

export const LongPressArea = ({children, onLongPress}: LongPressProps) => children({onLongPress});

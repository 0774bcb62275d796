// Gesture Handler's root view throws on Windows.
export {View as GestureRoot} from 'react-native';

import {useWindowDimensions} from 'react-native';

export const DRAWER_WIDTH = 248;

export function useLayout() {
  const {width} = useWindowDimensions();
  const desktop = width >= 1100;
  return {
    /** A tablet or more: dialogs replace sheets, and panes sit side by side. */
    wide: width >= 720,
    /** The drawer stays open. */
    desktop,
    contentWidth: desktop ? width - DRAWER_WIDTH : width,
  };
}

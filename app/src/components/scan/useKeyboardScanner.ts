import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {listenForScans} from '../../platform/keys';

/**
 * Hears a keyboard scanner while the screen is in front. A scan leaves nothing in the focused field
 * and presses no button. When several components listen, the one mounted last gets the code.
 */
export function useKeyboardScanner(onCode: (code: string) => void): void {
  const inFront = useIsFocused();
  const hear = useEffectEvent(onCode);
  useEffect(() => (inFront ? listenForScans(code => hear(code)) : undefined), [inFront]);
}

import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {listenForKeys, type KeyPress} from '../platform/keys';

/** Hears the keyboard while the screen is in front. Return true for a key that was acted on. */
export function useKeys(onKey: (press: KeyPress) => boolean): void {
  const inFront = useIsFocused();
  const hear = useEffectEvent(onKey);
  useEffect(() => (inFront ? listenForKeys(press => hear(press)) : undefined), [inFront]);
}

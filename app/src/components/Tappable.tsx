import type {Ref} from 'react';
import {Pressable, type PressableProps, type View} from 'react-native';

/** The base of all that can be tapped: it has a role, and shows when it is pressed or disabled. */
export function Tappable({className = '', ...props}: PressableProps & {ref?: Ref<View>}) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}

import {Pressable, type PressableProps} from 'react-native';

/** The base of all that can be tapped: it has a role, and shows when it is pressed or disabled. */
export function Tappable({className = '', ...props}: PressableProps) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}

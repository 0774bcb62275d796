import {ActivityIndicator} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt, type Tone} from './Txt';

const KINDS = {
  solid: ['bg-brand', 'white'],
  success: ['bg-success', 'white'],
  danger: ['bg-danger', 'white'],
  outline: ['border border-field', 'brandInk'],
  tinted: ['bg-brand/10', 'brandInk'],
  quiet: ['', 'brandInk'],
  quietDanger: ['', 'dangerInk'],
} satisfies Record<string, [string, Tone]>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'solid',
  icon,
  busy,
  disabled,
  className = '',
}: ButtonProps) {
  const {colors} = useTheme();
  const [fill, tone] = KINDS[kind];
  return (
    <Tappable
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 ${fill} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={tone === 'white' ? '#FFFFFF' : colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Txt look="strong" tone={tone} className="shrink text-center">
        {label}
      </Txt>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'disabled' | 'className'
> {
  icon: IconName;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  disabled,
  className = '',
}: IconButtonProps) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`h-12 w-12 items-center justify-center rounded-xl ${className}`}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

/** A list's main action. Give the list `pb-28` so that its last row clears it. */
export function Fab({
  label,
  onPress,
  icon = 'plus',
}: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>) {
  return (
    <Tappable
      onPress={() => void onPress()}
      className="absolute bottom-5 right-5 h-14 flex-row items-center gap-2 rounded-full bg-brand pl-4 pr-6 shadow-lg">
      <Icon name={icon} size={24} tone="white" />
      <Txt look="strong" tone="white">
        {label}
      </Txt>
    </Tappable>
  );
}

import {memo} from 'react';
import {Text, type TextProps} from 'react-native';

const LOOKS = {
  caption: 'text-xs font-extrabold uppercase tracking-wider',
  small: 'text-[13px] font-medium',
  body: 'text-[15px] font-medium',
  strong: 'text-base font-bold',
  title: 'text-xl font-black',
  money: 'text-base font-black',
  figure: 'text-[22px] font-black',
  display: 'text-[32px] font-black',
};

export const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  chipInk: 'text-chipInk',
  brandInk: 'text-brandInk',
  successInk: 'text-successInk',
  dangerInk: 'text-dangerInk',
  warningInk: 'text-warningInk',
  white: 'text-white',
};
export type Tone = keyof typeof TONES;

export interface TxtProps extends TextProps {
  look?: keyof typeof LOOKS;
  tone?: Tone;
}

export const Txt = memo(function Txt({
  look = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TxtProps) {
  return <Text className={`${LOOKS[look]} ${TONES[tone]} ${className}`} {...props} />;
});

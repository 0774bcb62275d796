import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Txt, type Tone} from './Txt';

export const CARD = 'rounded-2xl border border-line bg-card';

const ACCENTS = {
  brand: ['bg-brand/10', 'brandInk'],
  success: ['bg-success/10', 'successInk'],
  warning: ['bg-warning/10', 'warningInk'],
  danger: ['bg-danger/10', 'dangerInk'],
  neutral: ['bg-chip', 'chipInk'],
} satisfies Record<string, [string, Tone]>;
export type Accent = keyof typeof ACCENTS;

export function Card({className = '', ...props}: ViewProps) {
  return <View className={`${CARD} gap-3 p-4 ${className}`} {...props} />;
}

export function IconTile({icon, accent = 'brand'}: {icon: IconName; accent?: Accent}) {
  const [fill, tone] = ACCENTS[accent];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${fill}`}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

export function Badge({label, accent = 'brand'}: {label: string; accent?: Accent}) {
  const [fill, tone] = ACCENTS[accent];
  return (
    <View className={`self-start rounded-lg px-2 py-1 ${fill}`}>
      <Txt look="caption" tone={tone}>
        {label}
      </Txt>
    </View>
  );
}

/** A message that stays in the page, beside what it is about. */
export function Banner({
  message,
  accent = 'danger',
  children,
}: {
  message: string;
  accent?: Accent;
  children?: ReactNode;
}) {
  const [fill, tone] = ACCENTS[accent];
  return (
    <View role="alert" className={`flex-row items-center gap-3 rounded-xl p-3 ${fill}`}>
      <Icon
        name={
          accent === 'danger' || accent === 'warning'
            ? 'alert-circle-outline'
            : 'information-outline'
        }
        tone={tone}
      />
      <Txt tone={tone} className="flex-1">
        {message}
      </Txt>
      {children}
    </View>
  );
}

interface RowCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  /** Drawn at the right. A row that can be tapped has a chevron by default. */
  children?: ReactNode;
  onPress?: () => void;
}

export function RowCard({title, subtitle, icon, accent, children, onPress}: RowCardProps) {
  const Frame = onPress ? Tappable : View;
  return (
    <Frame onPress={onPress} className={`${CARD} min-h-16 flex-row items-center gap-3 px-4 py-3`}>
      {icon && <IconTile icon={icon} accent={accent} />}
      <View className="flex-1 gap-0.5">
        <Txt look="strong">{title}</Txt>
        {subtitle ? (
          <Txt look="small" tone="muted">
            {subtitle}
          </Txt>
        ) : null}
      </View>
      {children ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </Frame>
  );
}

/** A label and its figure on one line. */
export function FigureRow({
  label,
  value,
  strong,
  tone,
}: {
  label: string;
  value: string;
  strong?: boolean;
  tone?: Tone;
}) {
  return (
    <View role="group" aria-label={label} className="flex-row items-baseline justify-between gap-3">
      <Txt look={strong ? 'strong' : 'body'} tone={strong ? 'ink' : 'muted'} className="shrink">
        {label}
      </Txt>
      <Txt look={strong ? 'figure' : 'money'} tone={tone}>
        {value}
      </Txt>
    </View>
  );
}

export function SectionTitle({title, children}: {title: string; children?: ReactNode}) {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-4 w-1 rounded-sm bg-brand" />
      <Txt role="heading" aria-level={2} look="title" className="flex-1">
        {title}
      </Txt>
      {children}
    </View>
  );
}

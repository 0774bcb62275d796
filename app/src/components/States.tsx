import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {explain, useText} from '../i18n/useText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Txt} from './Txt';

/** `children` is the action that fills the emptiness. */
export function Empty({
  icon,
  message,
  children,
}: {
  icon: IconName;
  message: string;
  children?: ReactNode;
}) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <Icon name={icon} size={48} tone="muted" />
      <Txt tone="muted" className="max-w-sm text-center">
        {message}
      </Txt>
      {children}
    </View>
  );
}

export function Loading() {
  const t = useText();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useTheme().colors.brandInk}
      className="grow p-8"
    />
  );
}

export function Failed({error, onRetry}: {error: unknown; onRetry: () => unknown}) {
  const t = useText();
  return (
    <Empty icon="cloud-off-outline" message={explain(error)}>
      <Button kind="tinted" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Empty>
  );
}

interface Query<T> {
  currentData?: T;
  error?: unknown;
  refetch: () => unknown;
}

/** Draws an online query's answer, or its loading or failed state. */
export function Fetched<T>({query, children}: {query: Query<T>; children: (data: T) => ReactNode}) {
  if (query.error) return <Failed error={query.error} onRetry={query.refetch} />;
  return query.currentData === undefined ? <Loading /> : children(query.currentData);
}

import {CLOCK_TOLERANCE_MS, HOUR_MS, MINUTE_MS} from '@pos/core';
import {View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useStoreValue} from '../hooks/useStoreValue';
import {useText} from '../i18n/useText';
import {Banner} from './Card';

export function ClockBanner() {
  const t = useText();
  const {store} = useDevice();
  const offset = useStoreValue(store, () => store.position.clockOffset);
  const size = Math.abs(offset);
  if (size <= CLOCK_TOLERANCE_MS) return null;
  const amount =
    size < 2 * HOUR_MS
      ? t('clock.minutes', {minutes: Math.round(size / MINUTE_MS)})
      : t('clock.hours', {hours: Math.round(size / HOUR_MS)});
  return (
    <View className="px-4 pt-2">
      <Banner accent="warning" message={t(offset > 0 ? 'clock.behind' : 'clock.ahead', {amount})} />
    </View>
  );
}

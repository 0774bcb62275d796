import {DAY_MS, formatDateTime, MINUTE_MS, type DevicePlatform, type DeviceStatus} from '@pos/core';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/Button';
import {Badge, Card, IconTile} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {showFailure} from '../../components/notices';
import {COLUMN, Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {Fetched} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {useNow} from '../../hooks/useNow';
import {useRecord, useRecords} from '../../hooks/useRecords';
import {useLanguage, useText} from '../../i18n/useText';
import {useDevicesQuery, useRevokeDeviceMutation} from '../../services/staff';

const REFRESH_MS = 15_000;
// A till that is on and connected calls every 30 seconds.
const IN_TOUCH_MS = 2 * MINUTE_MS;

const ICONS: Record<DevicePlatform, IconName> = {
  android: 'android',
  ios: 'apple',
  windows: 'microsoft-windows',
  web: 'web',
};

function DeviceCard({device, now}: {device: DeviceStatus; now: number}) {
  const t = useText();
  const language = useLanguage();
  const isThisOne = useDevice().store.options.deviceId === device.id;
  const {timeZone} = useTill().outlet;
  const outlet = useRecord('outlet', device.outletId);
  const terminal = useRecord('terminal', device.terminalId);
  const names = useRecords('staff').flatMap(({id, name}) =>
    device.staffIds.includes(id) ? name : [],
  );
  const [revokeDevice] = useRevokeDeviceMutation();
  const [asking, setAsking] = useState(false);

  const title =
    [outlet?.name, terminal?.outletId === outlet?.id && terminal?.name]
      .filter(Boolean)
      .join(' · ') || t('devices.unplaced');
  const silence = now - device.lastContactAt;
  const inUse = names.length > 0;
  const {pending, parked} = device;
  return (
    <Card role="group" aria-label={title} className="flex-row items-start">
      <IconTile
        icon={device.platform ? ICONS[device.platform] : 'tablet-cellphone'}
        accent={inUse ? 'brand' : 'neutral'}
      />
      <View className="flex-1 gap-1">
        <Txt look="strong">{title}</Txt>
        <Txt look="small">{inUse ? names.join(', ') : t('devices.nobody')}</Txt>
        <Txt look="small" tone="muted">
          {t('devices.lastSync', {time: formatDateTime(device.lastContactAt, timeZone, language)})}
        </Txt>
        <Txt look="small" tone={pending > 0 ? 'warningInk' : 'muted'}>
          {pending > 0 ? t('devices.pending', {pending}) : t('devices.nothingPending')}
        </Txt>
        <View className="mt-1 flex-row items-center">
          <View className="flex-1 flex-row flex-wrap gap-2">
            {isThisOne && <Badge label={t('devices.thisOne')} />}
            {device.revokedAt !== null && <Badge accent="danger" label={t('devices.revoked')} />}
            {inUse && silence < IN_TOUCH_MS && <Badge accent="success" label={t('badge.online')} />}
            {inUse && silence > DAY_MS && <Badge accent="warning" label={t('devices.silent')} />}
            {parked > 0 && <Badge accent="danger" label={t('devices.parked', {parked})} />}
          </View>
          {inUse && !isThisOne && (
            <Button
              kind="quietDanger"
              label={t('devices.revoke')}
              onPress={() => setAsking(true)}
            />
          )}
        </View>
      </View>
      {asking && (
        <ConfirmSheet
          title={t('devices.revokeTitle', {device: title})}
          message={t('devices.revokeBody')}
          confirmLabel={t('devices.revoke')}
          onConfirm={() =>
            revokeDevice(device.id)
              .unwrap()
              .then(() => setAsking(false), showFailure)
          }
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

export default function DevicesScreen() {
  const t = useText();
  const now = useNow(REFRESH_MS);
  const query = useDevicesQuery(undefined, {skip: !useIsFocused(), pollingInterval: REFRESH_MS});
  return (
    <Screen back title={t('view.Devices')}>
      <Fetched query={query}>
        {({devices}) => (
          <FlatList
            data={devices}
            contentContainerClassName={COLUMN}
            ListHeaderComponent={<Txt tone="muted">{t('devices.note')}</Txt>}
            renderItem={({item}) => <DeviceCard device={item} now={now} />}
          />
        )}
      </Fetched>
    </Screen>
  );
}

import {formatDateTime, groupThousands} from '@pos/core';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, IconTile, type Accent} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {useSyncStatus} from '../../../hooks/useSync';
import {explain, useLanguage, useText} from '../../../i18n/useText';
import type {SyncStatus} from '../../../sync/syncLoop';
import {percentOf} from '../percentOf';

const LOOKS: Record<SyncStatus['state'], {icon: IconName; accent: Accent}> = {
  connecting: {icon: 'cloud-sync-outline', accent: 'neutral'},
  online: {icon: 'cloud-check-outline', accent: 'success'},
  offline: {icon: 'cloud-off-outline', accent: 'warning'},
  error: {icon: 'cloud-alert-outline', accent: 'danger'},
};

export function StatusCard() {
  const t = useText();
  const language = useLanguage();
  const {loop} = useDevice();
  const {outlet} = useTill();
  const {state, pending, failure, progress, lastContactAt} = useSyncStatus();
  const busy = state === 'online' && (pending > 0 || progress !== null);
  const progressText =
    progress &&
    t(`sync.${progress.step}`, {
      done: groupThousands(progress.done),
      total: groupThousands(progress.total),
    });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile {...LOOKS[state]} />
        <View className="flex-1 gap-0.5">
          <Txt look="strong">{t(busy ? 'sync.state.busy' : `sync.state.${state}`)}</Txt>
          {lastContactAt !== null && (
            <Txt look="small" tone="muted">
              {t('sync.lastContact', {
                time: formatDateTime(lastContactAt, outlet.timeZone, language),
              })}
            </Txt>
          )}
        </View>
      </View>
      {state === 'offline' && <Txt tone="muted">{t('sync.offlineBody')}</Txt>}
      {state === 'error' && failure && <Txt tone="dangerInk">{explain({code: failure})}</Txt>}
      {progressText && (
        <>
          <ProgressBar label={progressText} percent={percentOf(progress)} />
          <Txt look="small" tone="muted">
            {progressText}
          </Txt>
        </>
      )}
      <Button kind="tinted" icon="refresh" label={t('sync.now')} onPress={loop.sync} />
    </Card>
  );
}

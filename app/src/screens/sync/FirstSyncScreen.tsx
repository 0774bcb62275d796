import {groupThousands} from '@pos/core';
import {Splash} from '../../components/Splash';
import {Failed} from '../../components/States';
import {useDevice} from '../../context/DeviceContext';
import {useSyncStatus} from '../../hooks/useSync';
import {useText} from '../../i18n/useText';
import {AccountActions} from '../auth/components/AccountActions';

export function FirstSyncScreen() {
  const t = useText();
  const {loop} = useDevice();
  const {failure, progress} = useSyncStatus();
  if (failure) {
    return (
      <Splash>
        <Failed error={{code: failure}} onRetry={loop.sync} />
        <AccountActions />
      </Splash>
    );
  }
  return (
    <Splash
      title={t('firstSync.title')}
      message={t('firstSync.progress', {records: groupThousands(progress?.done ?? 0)})}
    />
  );
}

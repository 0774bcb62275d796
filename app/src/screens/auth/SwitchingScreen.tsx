import {groupThousands} from '@pos/core';
import {useEffect} from 'react';
import {showWarning} from '../../components/notices';
import {Splash} from '../../components/Splash';
import {useDevice} from '../../context/DeviceContext';
import {useAppDispatch} from '../../features/hooks';
import {switchAbandoned} from '../../features/session';
import {useSyncStatus} from '../../hooks/useSync';
import {translate, useText} from '../../i18n/useText';

/** Fetches another outlet's records. They replace the old ones in one write, or not at all. */
export function SwitchingScreen({outletId}: {outletId: string}) {
  const t = useText();
  const dispatch = useAppDispatch();
  const {store, loop} = useDevice();
  const {progress} = useSyncStatus();
  useEffect(() => {
    let current = true;
    void loop.sync().then(() => {
      if (!current || store.position.outletId === outletId) return;
      dispatch(switchAbandoned(store.options.businessId));
      showWarning(translate('picker.switchFailed'));
    });
    return () => void (current = false);
  }, [store, loop, outletId, dispatch]);
  return (
    <Splash
      title={t('picker.switching')}
      message={
        progress ? t('picker.progress', {records: groupThousands(progress.done)}) : undefined
      }
    />
  );
}

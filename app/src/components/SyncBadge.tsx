import {View} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useSyncStatus} from '../hooks/useSync';
import {useText} from '../i18n/useText';
import {useOpenView} from '../navigations/view';
import {Tappable} from './Tappable';
import {Txt} from './Txt';

const DOTS = {
  connecting: 'bg-muted',
  online: 'bg-successInk',
  offline: 'bg-warningInk',
  error: 'bg-dangerInk',
};

export function SyncBadge() {
  const t = useText();
  const {loop} = useDevice();
  const openView = useOpenView();
  const {state, pending, progress} = useSyncStatus();
  const draining = state === 'online' && progress?.step === 'sending';
  return (
    <Tappable
      testID="sync-badge"
      onPress={() => {
        void loop.sync();
        openView('Sync');
      }}
      className="min-h-12 justify-center">
      <View className="flex-row items-center gap-1.5 rounded-full bg-card px-3 py-1.5">
        <View className={`h-2 w-2 rounded-full ${DOTS[state]}`} />
        <Txt aria-live="polite" look="small" className="font-bold">
          {t(draining ? 'badge.sending' : `badge.${state}`, {pending})}
        </Txt>
      </View>
    </Tappable>
  );
}

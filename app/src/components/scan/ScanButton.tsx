import {lazy, Suspense, useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useText} from '../../i18n/useText';
import {mayUseCamera} from '../../platform/cameraAccess';
import {Button, IconButton} from '../Button';
import {showWarning} from '../notices';
import {Sheet} from '../Sheet';
import {Loading} from '../States';
import {watchShowings} from './showings';

const CodeCamera = lazy(() => import('../../platform/CodeCamera'));

// Lasts until the app restarts, so that a camera allowed later in the system's settings comes back.
let refusedOnce = false;

interface ScanButtonProps {
  onCode: (code: string) => void;
  /** Keeps the camera open for more codes, with this shown below it. */
  tally?: ReactNode;
}

/** Scans with the camera. It is hidden where there is none, or it was denied. */
export function ScanButton({onCode, tally}: ScanButtonProps) {
  const t = useText();
  const [state, setState] = useState<'hidden' | 'ready' | 'scanning'>('hidden');
  const [startsShowing] = useState(watchShowings);
  useEffect(() => {
    void mayUseCamera().then(may => may && !refusedOnce && setState('ready'));
  }, []);
  if (state === 'hidden') return null;

  const close = () => setState('ready');
  function read(code: string) {
    if (!startsShowing(code, Date.now())) return;
    if (!tally) close();
    onCode(code);
  }
  function giveUp() {
    refusedOnce = true;
    setState('hidden');
    showWarning(t('scan.unavailable'));
  }

  return (
    <>
      <IconButton
        icon="barcode-scan"
        tone="brandInk"
        label={t('scan.open')}
        onPress={() => setState('scanning')}
      />
      {state === 'scanning' && (
        <Sheet
          icon="barcode-scan"
          title={t('scan.title')}
          subtitle={t('scan.hint')}
          onClose={close}
          footer={tally && <Button className="flex-1" label={t('common.done')} onPress={close} />}>
          <View className="h-64 overflow-hidden rounded-2xl bg-black">
            <Suspense fallback={<Loading />}>
              <CodeCamera onCode={read} onUnavailable={giveUp} />
            </Suspense>
          </View>
          {tally}
        </Sheet>
      )}
    </>
  );
}

import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {useLatestImportQuery} from '../../../services/catalogue';

const POLL_MS = 600;

export function ImportProgressView({importId, onRetry}: {importId: string; onRetry: () => void}) {
  const t = useText();
  const [ended, setEnded] = useState(false);
  const {data, error} = useLatestImportQuery(undefined, {pollingInterval: ended ? 0 : POLL_MS});
  const latest = data?.latest;
  const state = !latest ? 'running' : latest.importId === importId ? latest.state : 'stopped';
  useEffect(() => setEnded(state !== 'running'), [state]);

  if (state === 'stopped') {
    return (
      <Banner message={t('import.stopped')}>
        <Button kind="quiet" label={t('common.continue')} onPress={onRetry} />
      </Banner>
    );
  }
  const percent =
    state === 'done' ? 100 : Math.floor((100 * (latest?.done ?? 0)) / (latest?.total || 1));
  return (
    <View className="gap-3 py-4">
      <Txt look="display" className="text-center">
        {percent}%
      </Txt>
      <ProgressBar label={t('import.title')} percent={percent} />
      <Txt role="status" tone="muted" className="text-center">
        {t(state === 'done' ? 'import.done' : error ? 'import.lostSight' : 'import.running')}
      </Txt>
    </View>
  );
}

import {formatDateTime} from '@pos/core';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Banner, RowCard, SectionTitle} from '../../../components/Card';
import {useTill} from '../../../context/TillContext';
import {useAppDispatch} from '../../../features/hooks';
import {printEnded} from '../../../features/printing';
import {usePrint, usePrintJobs} from '../../../hooks/usePrint';
import {explain, useLanguage, useText} from '../../../i18n/useText';

export function PrintQueue() {
  const t = useText();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const {timeZone} = useTill().outlet;
  const {retry} = usePrint();
  const jobs = usePrintJobs();
  const fault = jobs.at(-1)?.fault;
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('print.queue')}>
        {jobs.length > 1 && (
          <Button kind="tinted" label={t('print.all')} onPress={() => jobs.forEach(retry)} />
        )}
      </SectionTitle>
      {fault && <Banner accent="warning" message={explain({code: fault})} />}
      {jobs.map(job => (
        <RowCard
          key={job.id}
          title={t(`print.kind.${job.what.kind}`)}
          subtitle={formatDateTime(job.at, timeZone, language)}>
          <View className="flex-row gap-1">
            <IconButton
              icon="printer-outline"
              tone="brandInk"
              className="bg-brand/10"
              label={t('common.retry')}
              onPress={() => retry(job)}
            />
            <IconButton
              icon="delete-outline"
              tone="dangerInk"
              label={t('common.remove')}
              onPress={() => dispatch(printEnded(job.id))}
            />
          </View>
        </RowCard>
      ))}
    </>
  );
}

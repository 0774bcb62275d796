import {formatDateTime} from '@pos/core';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Banner, RowCard, SectionTitle} from '../../../components/Card';
import {useTill} from '../../../context/TillContext';
import {useAppDispatch} from '../../../features/hooks';
import {printEnded, type PrintJob} from '../../../features/printing';
import {usePrint, useWaitingPrints} from '../../../hooks/usePrint';
import {useFiledRecord} from '../../../hooks/useRecords';
import {explain, useLanguage, useText} from '../../../i18n/useText';

function JobRow({job}: {job: PrintJob}) {
  const t = useText();
  const dispatch = useAppDispatch();
  const {retry} = usePrint();
  const {what} = job;
  const time = formatDateTime(job.at, useTill().outlet.timeZone, useLanguage());
  const sale = useFiledRecord('sale', ('saleId' in what && what.saleId) || '');
  return (
    <RowCard
      title={t(`print.kind.${what.kind}`)}
      subtitle={sale ? `${sale.receiptNo}\n${time}` : time}>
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
  );
}

export function PrintQueue() {
  const t = useText();
  const {retry} = usePrint();
  const jobs = useWaitingPrints();
  const latest = jobs.at(-1);
  if (!latest) return null;
  return (
    <>
      <SectionTitle title={t('print.queue')}>
        {jobs.length > 1 && (
          <Button kind="tinted" label={t('print.all')} onPress={() => jobs.forEach(retry)} />
        )}
      </SectionTitle>
      {latest.fault && <Banner accent="warning" message={explain({code: latest.fault})} />}
      {jobs.map(job => (
        <JobRow key={job.id} job={job} />
      ))}
    </>
  );
}

import {can, formatDateTime, formatRupiah} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {showFailure} from '../../../components/notices';
import {ConfirmSheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {useRecord} from '../../../hooks/useRecords';
import {explain, useLanguage, useText} from '../../../i18n/useText';
import type {Queued} from '../../../sync/outbox';
import {operationLabel} from '../operationLabel';

function ParkedActions({queued: {envelope, checked}}: {queued: Queued}) {
  const t = useText();
  const {store, loop} = useDevice();
  const {staff} = useTill();
  const [asking, setAsking] = useState(false);
  // A fact may stand for money in the drawer, so only the owner can let go of one.
  const mayDiscard = checked?.definition.class === 'request' || can(staff, ['manage']);
  return (
    <View className="flex-row gap-3">
      {mayDiscard && (
        <Button
          kind="quietDanger"
          className="flex-1"
          label={t('common.discard')}
          onPress={() => setAsking(true)}
        />
      )}
      <Button
        kind="tinted"
        className="flex-1"
        label={t('common.retry')}
        onPress={() => store.retry(envelope.id).then(loop.sync, showFailure)}
      />
      {asking && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardBody')}
          confirmLabel={t('common.discard')}
          onConfirm={() => store.discard(envelope.id).catch(showFailure)}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

export function QueuedCard({queued}: {queued: Queued}) {
  const language = useLanguage();
  const {outlet} = useTill();
  const {envelope, reason, status} = queued;
  const author = useRecord('staff', envelope.authorId);
  const {total, receiptNo} = (envelope.data ?? {}) as {total?: unknown; receiptNo?: unknown};
  const details = [receiptNo, author?.name, formatDateTime(envelope.at, outlet.timeZone, language)];
  return (
    <Card role="group" aria-label={operationLabel(envelope.kind)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Txt look="strong">{operationLabel(envelope.kind)}</Txt>
          <Txt look="small" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Txt>
        </View>
        {typeof total === 'number' && <Txt look="money">{formatRupiah(total)}</Txt>}
      </View>
      {reason && (
        <Txt tone={status === 'parked' ? 'dangerInk' : 'warningInk'}>{explain(reason)}</Txt>
      )}
      {status === 'parked' && <ParkedActions queued={queued} />}
    </Card>
  );
}

import {formatDateTime, groupThousands, type PointEntry} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {Empty, Fetched} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useRecord} from '../../../hooks/useRecords';
import {useLanguage, useText} from '../../../i18n/useText';
import {usePointHistoryQuery} from '../../../services/members';

function EntryRow({entry: {cause, reason, delta, at, outletId, by}}: {entry: PointEntry}) {
  const t = useText();
  const {timeZone} = useTill().outlet;
  const outlet = useRecord('outlet', outletId);
  const author = useRecord('staff', by);
  const when = formatDateTime(at, outlet?.timeZone ?? timeZone, useLanguage());
  return (
    <RowCard
      title={reason || t(`members.cause.${cause}`)}
      subtitle={[when, outlet?.name, author?.name].filter(Boolean).join(' · ')}>
      <Txt look="money" tone={delta > 0 ? 'successInk' : 'dangerInk'}>
        {(delta > 0 ? '+' : '') + groupThousands(delta)}
      </Txt>
    </RowCard>
  );
}

/** One page of the ledger, and the next one once it is asked for. */
export function PointHistory({memberId, page = 0}: {memberId: string; page?: number}) {
  const t = useText();
  const [continued, setContinued] = useState(false);
  return (
    <Fetched query={usePointHistoryQuery({memberId, page})}>
      {({entries, more}) => (
        <>
          {entries.map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {entries.length === 0 && <Empty icon="history" message={t('members.noHistory')} />}
          {more && continued && <PointHistory memberId={memberId} page={page + 1} />}
          {more && !continued && (
            <Button kind="tinted" label={t('members.older')} onPress={() => setContinued(true)} />
          )}
        </>
      )}
    </Fetched>
  );
}

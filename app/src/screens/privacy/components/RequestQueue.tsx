import {
  formatDateTime,
  formatPhone,
  MINUTE_MS,
  referenceOf,
  REQUEST_OVERDUE_MS,
  type Erasure,
  type ErasureRequest,
} from '@pos/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {FlatList, View} from 'react-native';
import {Badge, RowCard} from '../../../components/Card';
import {Segmented} from '../../../components/Chips';
import {COLUMN} from '../../../components/Screen';
import {Empty, Fetched} from '../../../components/States';
import {useTill} from '../../../context/TillContext';
import {useNow} from '../../../hooks/useNow';
import {useRecords} from '../../../hooks/useRecords';
import {useSyncStatus} from '../../../hooks/useSync';
import {useLanguage, useText} from '../../../i18n/useText';
import {useErasureRequestsQuery} from '../../../services/privacy';
import {ReferenceSheet} from './ReferenceSheet';
import {ReviewSheet} from './ReviewSheet';

const LIST = `${COLUMN} pb-28`;

function useWhen() {
  const language = useLanguage();
  const {timeZone} = useTill().outlet;
  return (at: number) => formatDateTime(at, timeZone, language);
}

function Waiting({onErased}: {onErased: (id: string) => void}) {
  const t = useText();
  const when = useWhen();
  const now = useNow(MINUTE_MS);
  const [reviewed, setReviewed] = useState<ErasureRequest | null>(null);
  const query = useErasureRequestsQuery();
  const {refetch} = query;
  // Requests are not pulled, so the list is fetched again after each exchange.
  const {lastContactAt} = useSyncStatus();
  const watching = useIsFocused() && reviewed === null;
  useEffect(() => void (watching && refetch()), [watching, lastContactAt, refetch]);

  const renderItem = ({item}: {item: ErasureRequest}) => {
    const overdue = now - item.at > REQUEST_OVERDUE_MS;
    return (
      <RowCard
        icon={item.source === 'web' ? 'web' : 'cash-register'}
        accent={overdue ? 'danger' : 'brand'}
        title={[formatPhone(item.phone), item.name].filter(Boolean).join(' · ')}
        subtitle={`${referenceOf(item.id)} · ${t(`privacy.from.${item.source}`)} · ${when(item.at)}`}
        onPress={() => setReviewed(item)}>
        {overdue ? <Badge accent="danger" label={t('privacy.overdue')} /> : undefined}
      </RowCard>
    );
  };

  return (
    <>
      <Fetched query={query}>
        {({requests}) => (
          <FlatList
            data={requests}
            contentContainerClassName={LIST}
            renderItem={renderItem}
            ListEmptyComponent={
              <Empty icon="account-check-outline" message={t('privacy.noneWaiting')} />
            }
          />
        )}
      </Fetched>
      {reviewed && (
        <ReviewSheet
          request={reviewed}
          onClose={() => setReviewed(null)}
          onErased={() => {
            setReviewed(null);
            onErased(reviewed.id);
          }}
        />
      )}
    </>
  );
}

function Erased({onOpen}: {onOpen: (id: string) => void}) {
  const t = useText();
  const when = useWhen();
  const erasures = useRecords('erasure');
  const newestFirst = useMemo(() => [...erasures].sort((a, b) => b.at - a.at), [erasures]);
  return (
    <FlatList<Erasure>
      data={newestFirst}
      contentContainerClassName={LIST}
      renderItem={({item}) => (
        <RowCard
          icon="check-circle-outline"
          accent="success"
          title={referenceOf(item.id)}
          subtitle={when(item.at)}
          onPress={() => onOpen(item.id)}
        />
      )}
      ListEmptyComponent={<Empty icon="history" message={t('privacy.noneErased')} />}
    />
  );
}

export function RequestQueue() {
  const t = useText();
  const [tab, setTab] = useState<'waiting' | 'erased'>('waiting');
  const [erasedId, setErasedId] = useState<string | null>(null);
  return (
    <>
      <View className="w-full max-w-3xl self-center px-4 pt-4">
        <Segmented
          label={t('view.DataRequests')}
          options={[
            {value: 'waiting', label: t('privacy.waiting')},
            {value: 'erased', label: t('privacy.erased')},
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'waiting' ? <Waiting onErased={setErasedId} /> : <Erased onOpen={setErasedId} />}
      {erasedId && (
        <ReferenceSheet id={erasedId} stage="erased" onClose={() => setErasedId(null)} />
      )}
    </>
  );
}

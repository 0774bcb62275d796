import {groupThousands} from '@pos/core';
import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {SectionTitle} from '../../components/Card';
import {showFailure} from '../../components/notices';
import {COLUMN, Screen} from '../../components/Screen';
import {useDevice} from '../../context/DeviceContext';
import {useStoreValue} from '../../hooks/useStoreValue';
import {useText} from '../../i18n/useText';
import {saveFile} from '../../platform/files';
import {countsAs, type Queued} from '../../sync/outbox';
import {QueuedCard} from './components/QueuedCard';
import {StatusCard} from './components/StatusCard';

type Row = Queued | {section: 'parked' | 'pending'; count: number};

/** One row for each thing that the badge counts: its latest operation, or one that is held up. */
function pendingRows(queue: readonly Queued[]): Queued[] {
  const rows = new Map<string, Queued>();
  for (const queued of queue) {
    if (queued.status === 'pending' && !rows.get(countsAs(queued))?.reason)
      rows.set(countsAs(queued), queued);
  }
  return [...rows.values()].reverse();
}

function exportUnsent(queue: readonly Queued[], day: string) {
  const unsent = queue.flatMap(({status, reason, envelope}) =>
    status === 'acknowledged' ? [] : {status, reason, operation: envelope},
  );
  const content = JSON.stringify(unsent, null, 2);
  const name = `unsent-${day}.json`;
  return saveFile({name, mimeType: 'application/json', encoding: 'utf8', content}).catch(
    showFailure,
  );
}

function QueueList() {
  const t = useText();
  const {store} = useDevice();
  const queue = useStoreValue(store, () => store.queue);
  const rows = useMemo(() => {
    const sections = {
      parked: queue.filter(queued => queued.status === 'parked'),
      pending: pendingRows(queue),
    };
    return (['parked', 'pending'] as const).flatMap((section): Row[] => {
      const count = sections[section].length;
      return count > 0 ? [{section, count}, ...sections[section]] : [];
    });
  }, [queue]);
  return (
    <FlatList
      data={rows}
      keyExtractor={row => ('section' in row ? row.section : String(row.number))}
      contentContainerClassName={COLUMN}
      ListHeaderComponent={<StatusCard />}
      renderItem={({item, index}) =>
        'section' in item ? (
          <SectionTitle title={t(`sync.${item.section}`, {count: groupThousands(item.count)})}>
            {index === 0 && (
              <Button
                kind="quiet"
                icon="download-outline"
                label={t('sync.export')}
                onPress={() => exportUnsent(queue, store.today())}
              />
            )}
          </SectionTitle>
        ) : (
          <QueuedCard queued={item} />
        )
      }
    />
  );
}

export default function SyncScreen() {
  const t = useText();
  // A visited screen stays mounted, and must not walk a long queue after every sale.
  const focused = useIsFocused();
  return (
    <Screen back title={t('view.Sync')}>
      {focused && <QueueList />}
    </Screen>
  );
}

import type {InboxItem, Intent} from '@pos/core';
import {useState} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Card';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty, Fetched} from '../../components/States';
import {useInbox} from '../../hooks/useInbox';
import {useSubmit} from '../../hooks/useSubmit';
import {useText} from '../../i18n/useText';
import {newId} from '../../utils/newId';
import {ReceiptSheet} from '../sales/components/ReceiptSheet';
import {RefundSheet} from '../sales/components/RefundSheet';
import {ShiftSheet} from '../shift/components/ShiftSheet';
import {FlagCard} from './components/FlagCard';
import type {Opened} from './components/Sides';

export default function InboxScreen() {
  const t = useText();
  const submit = useSubmit();
  const query = useInbox();
  const [opened, setOpened] = useState<Opened | null>(null);
  // The server lists these until it has heard that they were resolved.
  const [resolved, setResolved] = useState<InboxItem[]>([]);
  const close = () => setOpened(null);

  async function resolve(flags: InboxItem[], fix: Intent[] = []) {
    const data = {flagIds: flags.map(flag => flag.id)};
    if (await submit([...fix, {id: newId(), kind: 'flag.resolve', data}]))
      setResolved(before => [...before, ...flags]);
  }

  return (
    <Screen title={t('view.Inbox')}>
      <Fetched query={query}>
        {({flags, total}) => {
          const open = flags.filter(
            ({id, at}) => !resolved.some(done => done.id === id && done.at === at),
          );
          const older = total - flags.length;
          return (
            <FlatList
              data={open}
              contentContainerClassName={COLUMN}
              ListEmptyComponent={<Empty icon="check-circle-outline" message={t('inbox.empty')} />}
              ListFooterComponent={
                older > 0 ? (
                  <Banner accent="brand" message={t('inbox.older', {count: older})} />
                ) : null
              }
              renderItem={({item}) => (
                <FlagCard
                  flag={item}
                  alike={open.filter(other => other.code === item.code)}
                  onOpen={setOpened}
                  onResolve={resolve}
                />
              )}
            />
          );
        }}
      </Fetched>
      {opened?.sheet === 'receipt' && <ReceiptSheet saleId={opened.id} onClose={close} />}
      {opened?.sheet === 'shift' && <ShiftSheet shiftId={opened.id} onClose={close} />}
      {opened?.sheet === 'refund' && (
        <RefundSheet
          saleId={opened.id}
          lineIds={opened.flag.doubledLineIds}
          onDone={() => void resolve([opened.flag])}
          onClose={close}
        />
      )}
    </Screen>
  );
}

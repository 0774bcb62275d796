import {can, MINUTE_MS, type Order} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import type {MenuAction} from '../../components/PopupMenu';
import {Page, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useTill} from '../../context/TillContext';
import {useLayout} from '../../hooks/useLayout';
import {useNow} from '../../hooks/useNow';
import {useSubmit} from '../../hooks/useSubmit';
import {useText} from '../../i18n/useText';
import type {TablesProps} from '../../navigations/tables/TablesStack';
import {useOpenView} from '../../navigations/view';
import {newId} from '../../utils/newId';
import {MergeSheet} from './components/MergeSheet';
import {SplitSheet} from './components/SplitSheet';
import {TableCard} from './components/TableCard';
import {JoinSheet, MoveSheet, WhichBillSheet} from './components/TableSheets';
import {useFloor, type Seat} from './useFloor';

const CARD_WIDTH = 170;

export function TablesScreen({navigation}: TablesProps) {
  const t = useText();
  const submit = useSubmit();
  const openView = useOpenView();
  const {staff} = useTill();
  const {seats} = useFloor();
  const now = useNow(MINUTE_MS / 2);
  const columns = Math.max(2, Math.floor(useLayout().contentWidth / CARD_WIDTH));
  const [task, setTask] = useState<{
    name: 'choose' | 'split' | 'move' | 'join' | 'merge';
    tableId?: string;
  } | null>(null);
  const onClose = () => setTask(null);
  const seat = seats.find(({table}) => table.id === task?.tableId);

  function openBill({id: orderId}: Order) {
    onClose();
    openView('Sell', {screen: 'Order', params: {orderId}});
  }

  function open({table, host = table, bills: [bill, another]}: Seat) {
    if (another) setTask({name: 'choose', tableId: host.id});
    else if (bill) openBill(bill);
    else openView('Sell', {screen: 'Order', params: {tableId: host.id}});
  }

  function actionsFor({table, host = table, bills, state}: Seat): MenuAction[] {
    const tableId = host.id;
    const split: MenuAction = {
      label: t('tables.split'),
      icon: 'call-split',
      onSelect: () => setTask({name: 'split', tableId}),
    };
    const move: MenuAction = {
      label: t('tables.move'),
      icon: 'swap-horizontal',
      onSelect: () => setTask({name: 'move', tableId}),
    };
    const join: MenuAction = {
      label: t('tables.join'),
      icon: 'call-merge',
      onSelect: () => setTask({name: 'join', tableId}),
    };
    const reset: MenuAction = {
      label: t('tables.reset'),
      icon: 'broom',
      onSelect: () => submit([{id: newId(), kind: 'table.reset', data: {tableId}}]),
    };
    return state === 'free' ? [join] : [...(bills.length > 0 ? [split] : []), move, join, reset];
  }

  const setUp = can(staff, ['manage']) && (
    <Button
      kind={seats.length > 0 ? 'tinted' : 'solid'}
      icon="pencil-outline"
      label={t('tables.setUp')}
      onPress={() => navigation.navigate('TableSetup')}
    />
  );

  return (
    <Screen title={t('view.Tables')}>
      <Page className="grow gap-3 p-4">
        <View className="flex-row flex-wrap gap-3">
          <Button
            kind="tinted"
            icon="call-merge"
            label={t('tables.merge')}
            onPress={() => setTask({name: 'merge'})}
          />
          {seats.length > 0 && setUp}
        </View>
        {seats.length === 0 && (
          <Empty icon="table-furniture" message={t('tables.empty')}>
            {setUp}
          </Empty>
        )}
        <View className="-m-1.5 flex-row flex-wrap">
          {seats.map(each => (
            <View key={each.table.id} className="p-1.5" style={{width: `${100 / columns}%`}}>
              <TableCard
                seat={each}
                now={now}
                actions={actionsFor(each)}
                onPress={() => open(each)}
              />
            </View>
          ))}
        </View>
      </Page>

      {task?.name === 'merge' && <MergeSheet onClose={onClose} />}
      {seat && task?.name === 'choose' && (
        <WhichBillSheet seat={seat} onPick={openBill} onClose={onClose} />
      )}
      {seat && task?.name === 'split' && <SplitSheet seat={seat} seats={seats} onClose={onClose} />}
      {seat && task?.name === 'move' && <MoveSheet seat={seat} seats={seats} onClose={onClose} />}
      {seat && task?.name === 'join' && <JoinSheet seat={seat} seats={seats} onClose={onClose} />}
    </Screen>
  );
}

import {formatRupiah, priceOf, type Order} from '@pos/core';
import {useState, type ReactNode} from 'react';
import {RowCard} from '../../../components/Card';
import {showWarning} from '../../../components/notices';
import {Sheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import type {Seat} from '../useFloor';
import {contentsOf, droppedMessage} from '../wording';

export interface SeatSheetProps {
  seat: Seat;
  seats: Seat[];
  onClose: () => void;
}

function SeatRows({
  seats,
  empty,
  onPick,
}: {
  seats: Seat[];
  empty: string;
  onPick: (seat: Seat) => unknown;
}) {
  const t = useText();
  if (seats.length === 0) return <Empty icon="table-furniture" message={empty} />;
  return seats.map(seat => (
    <RowCard
      key={seat.table.id}
      icon="table-furniture"
      title={t('tables.name', {label: seat.table.label})}
      subtitle={
        t(`tables.${seat.state}`) + (seat.total > 0 ? ` · ${formatRupiah(seat.total)}` : '')
      }
      onPress={() => void onPick(seat)}
    />
  ));
}

export function MoveSheet({seat: {table}, seats, onClose}: SeatSheetProps) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const move = async (to: Seat) => {
    if (await submit([{id, kind: 'table.move', data: {tableId: table.id, toTableId: to.table.id}}]))
      onClose();
  };
  return (
    <Sheet
      title={t('tables.moveTitle', {label: table.label})}
      icon="swap-horizontal"
      onClose={onClose}>
      <SeatRows
        seats={seats.filter(other => other.state === 'free')}
        empty={t('tables.noneFree')}
        onPick={move}
      />
    </Sheet>
  );
}

export function JoinSheet({seat: {table, bills}, seats, onClose}: SeatSheetProps) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const join = async (into: Seat) => {
    if (
      !(await submit([
        {id, kind: 'table.join', data: {tableId: table.id, intoTableId: into.table.id}},
      ]))
    )
      return;
    onClose();
    const dropped = droppedMessage([...into.bills, ...bills]);
    if (dropped) showWarning(dropped);
  };
  const others = seats.filter(other => !other.host && other.table.id !== table.id);
  const takenFirst = [
    ...others.filter(other => other.state !== 'free'),
    ...others.filter(other => other.state === 'free'),
  ];
  return (
    <Sheet title={t('tables.joinTitle', {label: table.label})} icon="call-merge" onClose={onClose}>
      <SeatRows seats={takenFirst} empty={t('tables.noOther')} onPick={join} />
    </Sheet>
  );
}

export function BillRow({
  bill,
  title,
  onPress,
  children,
}: {
  bill: Order;
  title?: string;
  onPress: () => void;
  children?: ReactNode;
}) {
  const total = formatRupiah(priceOf(bill).total);
  return (
    <RowCard
      title={title ? `${title} · ${total}` : total}
      subtitle={contentsOf(bill)}
      onPress={onPress}>
      {children}
    </RowCard>
  );
}

export function WhichBillSheet({
  seat,
  onPick,
  onClose,
}: Omit<SeatSheetProps, 'seats'> & {onPick: (bill: Order) => void}) {
  const t = useText();
  return (
    <Sheet
      title={t('tables.name', {label: seat.table.label})}
      icon="table-furniture"
      onClose={onClose}>
      <Txt tone="muted">{t('tables.bills', {bills: seat.bills.length})}</Txt>
      {seat.bills.map(bill => (
        <BillRow key={bill.id} bill={bill} onPress={() => onPick(bill)} />
      ))}
    </Sheet>
  );
}

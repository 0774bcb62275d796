import {
  formatQuantity,
  formatRupiah,
  lineTitle,
  ONE_UNIT,
  type Order,
  type OrderLine,
} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {Chips} from '../../../components/Chips';
import {Labelled} from '../../../components/Input';
import {Sheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {WhichBillSheet, type SeatSheetProps} from './TableSheets';

/** A weighed line moves whole. */
const stepOf = (line: OrderLine) => (line.qtyMilli % ONE_UNIT === 0 ? ONE_UNIT : line.qtyMilli);

function SplitBill({bill, seat, seats, onClose}: SeatSheetProps & {bill: Order}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const [chosen, setChosen] = useState<Record<string, number>>({});
  const [tableId, setTableId] = useState<string | null>(null);
  const lines = bill.lines.flatMap(({id: lineId}) =>
    chosen[lineId] ? {id: lineId, qtyMilli: chosen[lineId]} : [],
  );
  const free = seats
    .filter(other => other.state === 'free')
    .map(({table}) => ({value: table.id, label: t('tables.name', {label: table.label})}));
  const split = async () => {
    if (await submit([{id, kind: 'order.split', data: {orderId: bill.id, lines, tableId}}]))
      onClose();
  };
  return (
    <Sheet
      title={t('tables.splitTitle', {label: seat.table.label})}
      subtitle={t('tables.splitHint')}
      icon="call-split"
      onClose={onClose}
      footer={
        <Button
          className="flex-1"
          label={t('tables.split')}
          disabled={lines.length === 0}
          onPress={split}
        />
      }>
      {bill.lines.map(line => {
        const name = lineTitle(line);
        const moving = chosen[line.id] ?? 0;
        const step = (by: number) => () =>
          setChosen({...chosen, [line.id]: moving + by * stepOf(line)});
        return (
          <RowCard
            key={line.id}
            title={name}
            subtitle={`${formatQuantity(line.qtyMilli)} × ${formatRupiah(line.unitPrice)}`}>
            <Stepper
              value={formatQuantity(moving)}
              fewerLabel={t('tables.takeFewer', {name})}
              moreLabel={t('tables.takeMore', {name})}
              onFewer={moving > 0 ? step(-1) : undefined}
              onMore={moving < line.qtyMilli ? step(1) : undefined}
            />
          </RowCard>
        );
      })}
      <Labelled label={t('tables.splitTo')}>
        <Chips<string | null>
          label={t('tables.splitTo')}
          options={[{value: null, label: t('tables.sameTable')}, ...free]}
          value={tableId}
          onChange={setTableId}
        />
      </Labelled>
    </Sheet>
  );
}

export function SplitSheet(props: SeatSheetProps) {
  const {bills} = props.seat;
  const [billId, setBillId] = useState(bills.length === 1 ? bills[0]?.id : undefined);
  const bill = bills.find(({id}) => id === billId);
  return bill ? (
    <SplitBill {...props} bill={bill} />
  ) : (
    <WhichBillSheet {...props} onPick={({id}) => setBillId(id)} />
  );
}

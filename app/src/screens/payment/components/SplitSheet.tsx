import {
  billsOf,
  formatQuantity,
  formatRupiah,
  lineTitle,
  MOST_BILLS,
  ONE_UNIT,
  quantitiesByBill,
  type OrderLine,
  type Split,
} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Banner, Card, FigureRow, RowCard} from '../../../components/Card';
import {Segmented} from '../../../components/Chips';
import {FormSheet} from '../../../components/Sheet';
import {Stepper} from '../../../components/Stepper';
import {Txt} from '../../../components/Txt';
import type {Checkout} from '../../../hooks/useCheckout';
import {useText} from '../../../i18n/useText';
import {BillTabs} from './BillTabs';

interface CounterProps {
  title: string;
  subtitle?: string;
  value: string;
  onFewer?: () => void;
  onMore?: () => void;
}

function Counter({title, subtitle, ...stepper}: CounterProps) {
  const t = useText();
  return (
    <RowCard title={title} subtitle={subtitle}>
      <Stepper
        {...stepper}
        fewerLabel={t('split.less', {name: title})}
        moreLabel={t('split.more', {name: title})}
      />
    </RowCard>
  );
}

/** `quantities` has a row for each line and a column for each bill. */
const portionsOf = (lines: readonly OrderLine[], quantities: number[][]) =>
  (quantities[0] ?? []).map((_, bill) =>
    lines
      .map((line, row) => ({lineId: line.id, qtyMilli: quantities[row]?.[bill] ?? 0}))
      .filter(portion => portion.qtyMilli > 0),
  );

/** Moves one unit, or what there is of it, between two bills. */
function moved(row: number[], from: number, to: number): number[] {
  const quantity = Math.min(ONE_UNIT, row[from] ?? 0);
  return row.map((held, bill) => held + (bill === to ? quantity : bill === from ? -quantity : 0));
}

interface SplitSheetProps {
  checkout: Checkout;
  onSplit: () => void;
  onClose: () => void;
}

export function SplitSheet({checkout, onSplit, onClose}: SplitSheetProps) {
  const t = useText();
  const {order} = checkout;
  const {lines, split: current} = order;
  const [by, setBy] = useState<Split['by']>(current?.by ?? 'line');
  const [parts, setParts] = useState(current?.by === 'parts' ? current.parts : 2);
  const [initial] = useState(current?.by === 'line' ? current.bills : [[], []]);
  const [portions, setPortions] = useState(initial);
  const [chosen, choose] = useState(1);
  const [tried, setTried] = useState(false);

  const quantities = quantitiesByBill(lines, portions);
  const filled = portionsOf(lines, quantities).filter(bill => bill.length > 0);
  const bills = billsOf({...order, split: by === 'parts' ? {by, parts} : {by, bills: portions}});

  /** Items come off the first bill that has them, and go back to the first bill. */
  function counterFor(line: OrderLine, index: number) {
    const row = quantities[index] ?? [];
    const source = row.findIndex((held, bill) => held > 0 && bill !== chosen);
    const move = (from: number, to: number) => () => {
      const next = quantities.map(other => (other === row ? moved(row, from, to) : other));
      setPortions(portionsOf(lines, next));
    };
    return (
      <Counter
        key={line.id}
        title={lineTitle(line)}
        subtitle={`${formatQuantity(line.qtyMilli)} × ${formatRupiah(line.unitPrice)}`}
        value={formatQuantity(row[chosen] ?? 0)}
        onFewer={row[chosen] ? move(chosen, chosen === 0 ? 1 : 0) : undefined}
        onMore={source >= 0 ? move(source, chosen) : undefined}
      />
    );
  }

  async function apply(split: Split | null) {
    setTried(true);
    if (split?.by === 'line' && split.bills.length < 2) return;
    if (!(await checkout.split(split))) return;
    onSplit();
    onClose();
  }

  return (
    <FormSheet
      title={t('split.title')}
      icon="call-split"
      saveLabel={t('split.apply')}
      formState={{isDirty: portions !== initial, isSubmitting: false}}
      onSave={() => apply(by === 'parts' ? {by, parts} : {by, bills: filled})}
      onClose={onClose}>
      <Segmented
        label={t('split.title')}
        options={[
          {value: 'line' as const, label: t('split.byLine')},
          {value: 'parts' as const, label: t('split.equally')},
        ]}
        value={by}
        onChange={setBy}
      />
      {by === 'parts' ? (
        <>
          <Counter
            title={t('split.bills')}
            value={String(parts)}
            onFewer={parts > 2 ? () => setParts(parts - 1) : undefined}
            onMore={parts < MOST_BILLS ? () => setParts(parts + 1) : undefined}
          />
          <Card>
            {bills.map(({index, total}) => (
              <FigureRow
                key={index}
                label={t('split.bill', {number: index + 1})}
                value={formatRupiah(total)}
              />
            ))}
          </Card>
        </>
      ) : (
        <>
          <BillTabs bills={bills} chosen={chosen} onChoose={choose} />
          {tried && filled.length < 2 ? (
            <Banner message={t('split.needsTwo')} />
          ) : (
            <Txt tone="muted">{t('split.choose', {number: chosen + 1})}</Txt>
          )}
          <View className="gap-2">{lines.map(counterFor)}</View>
          <Button
            kind="tinted"
            icon="plus"
            label={t('split.addBill')}
            disabled={portions.length >= MOST_BILLS}
            onPress={() => {
              setPortions([...portions, []]);
              choose(portions.length);
            }}
          />
        </>
      )}
      {current && (
        <Button
          kind="quiet"
          icon="call-merge"
          label={t('split.undo')}
          onPress={() => apply(null)}
        />
      )}
    </FormSheet>
  );
}

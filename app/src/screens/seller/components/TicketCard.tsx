import {
  formatPhone,
  formatQuantity,
  formatRupiah,
  formatTime,
  isOverdue,
  lineTitle,
  nextStepsOf,
  pickupNumber,
  priceOf,
  type Order,
  type SellerStep,
} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Badge, Banner, Card, FigureRow} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {usePrint} from '../../../hooks/usePrint';
import {useFiledRecord, useRecord} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const STATES = {pending_accept: 'warning', accepted: 'brand', ready: 'success'} as const;

/** Give it a key that changes with the order's fulfilment, so that each step has its own id. */
export function TicketCard({order, now}: {order: Order; now: number}) {
  const t = useText();
  const submit = useSubmit();
  const print = usePrint();
  const {outlet} = useTill();
  const [id] = useState(newId);
  const [rejecting, setRejecting] = useState(false);
  const contact = useFiledRecord('contact', order.id);
  const table = useRecord('table', order.tableIds[0]);
  const bill = useFiledRecord('order', order.continuedIn ?? order.id);
  const state = order.fulfilment as keyof typeof STATES;
  const number = pickupNumber(order.id);
  const place = table ? t('tables.name', {label: table.label}) : t(`orderType.${order.terms.type}`);

  async function advance(to: SellerStep) {
    const stored = await submit([{id, kind: 'order.advance', data: {orderId: order.id, to}}]);
    if (stored && to === 'accepted')
      print.kitchenSlip({
        orderId: order.id,
        lines: order.lines.map(line => ({id: line.id, qtyMilli: line.qtyMilli})),
      });
  }

  return (
    <Card testID="ticket">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Txt look="title">{[number, contact?.name].filter(Boolean).join(' · ')}</Txt>
          <Txt tone="muted">{`${place} · ${formatTime(order.createdAt, outlet.timeZone)}`}</Txt>
        </View>
        <Badge label={t(`seller.state.${state}`)} accent={STATES[state]} />
      </View>
      {isOverdue(order, now) && <Banner message={t('seller.late')} />}
      {contact?.phone || contact?.address ? (
        <Txt selectable>
          {[formatPhone(contact.phone), contact.address].filter(Boolean).join('\n')}
        </Txt>
      ) : null}
      <View className="gap-1 rounded-xl bg-raised p-3">
        {order.lines.map(line => (
          <View key={line.id}>
            <Txt look="strong">{`${formatQuantity(line.qtyMilli)} × ${lineTitle(line)}`}</Txt>
            {line.note ? <Txt tone="muted">{line.note}</Txt> : null}
          </View>
        ))}
      </View>
      <FigureRow
        label={t(bill?.outcome === 'paid' ? 'seller.paid' : 'seller.unpaid')}
        value={formatRupiah(priceOf(order).total)}
      />
      <View className="flex-row-reverse gap-3">
        {nextStepsOf(order).map((step, index) => (
          <Button
            key={step}
            className="flex-1"
            kind={index === 0 ? 'solid' : 'outline'}
            label={t(`seller.step.${step}`)}
            onPress={() => (step === 'rejected' ? setRejecting(true) : advance(step))}
          />
        ))}
      </View>
      {rejecting && (
        <ConfirmSheet
          title={t('seller.rejectTitle', {number})}
          message={t('seller.rejectBody')}
          confirmLabel={t('seller.step.rejected')}
          onConfirm={() => advance('rejected')}
          onClose={() => setRejecting(false)}
        />
      )}
    </Card>
  );
}

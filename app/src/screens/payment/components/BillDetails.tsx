import {formatQuantity, formatRupiah, lineTitle, type Bill, type Payment} from '@pos/core';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, FigureRow} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import type {CartOrder} from '../../../hooks/useCart';
import type {Checkout} from '../../../hooks/useCheckout';
import {useText} from '../../../i18n/useText';
import {Totals} from '../../order/components/Totals';

export function PaymentRows({payments}: {payments: Payment[]}) {
  const t = useText();
  return payments.map(({id, tender, amount}) => (
    <FigureRow key={id} label={t(`tender.${tender}`)} value={formatRupiah(amount)} />
  ));
}

interface BillDetailsProps {
  cart: CartOrder;
  checkout: Checkout;
  bill: Bill;
  onPrint: () => unknown;
  onHandBack: () => void;
}

/** What is on a bill, and what has been paid of it. */
export function BillDetails({cart, checkout, bill, onPrint, onHandBack}: BillDetailsProps) {
  const t = useText();
  const byLine = checkout.order.split?.by === 'line';
  return (
    <>
      <Card>
        <View className="gap-1">
          {bill.lines.map(line => (
            <FigureRow
              key={line.id}
              label={`${formatQuantity(line.qtyMilli)} × ${lineTitle(line)}`}
              value={formatRupiah(byLine ? line.total : line.amount)}
            />
          ))}
        </View>
        <View className="border-t border-line pt-3">
          {byLine ? (
            <FigureRow strong label={t('money.total')} value={formatRupiah(bill.total)} />
          ) : (
            <Totals cart={cart} />
          )}
        </View>
        {byLine && cart.priced.subtotal !== cart.priced.total && (
          <Txt look="small" tone="muted">
            {t('split.sharesIncluded')}
          </Txt>
        )}
      </Card>
      {bill.payments.length > 0 && (
        <Card>
          <Txt look="caption" tone="brandInk">
            {t('payment.taken')}
          </Txt>
          <PaymentRows payments={bill.payments} />
          {checkout.shift && !checkout.heldElsewhere && (
            <Button
              kind="quietDanger"
              icon="cash-refund"
              label={t('payment.handBack')}
              onPress={onHandBack}
            />
          )}
        </Card>
      )}
      {bill.due > 0 && (
        <Button kind="outline" icon="printer-outline" label={t('print.bill')} onPress={onPrint} />
      )}
    </>
  );
}

import {formatQuantity} from '../money';
import {lineTitle} from '../orders/newLine';
import type {OrderLine, OrderType} from '../orders/terms';
import type {Billable} from '../payments/bills';
import {chargesOn, paymentRows} from './charges';
import {
  centred,
  destinationRows,
  grandTotal,
  letterhead,
  noteRow,
  rowsOf,
  RULE,
  stamp,
  timeOf,
  type Destination,
  type Slip,
  type SlipContext,
} from './slip';

/** An open order, or one of its bills. A guest who has paid theirs gets it as a receipt. */
export function billSlip(
  order: Billable & Destination & {at: number},
  context: SlipContext,
  billIndex?: number,
): Slip {
  const {t} = context;
  const {rows, total, payments, due} = chargesOn(order, billIndex, context);
  const settled = due === 0 && payments.length > 0;
  return rowsOf(
    letterhead(context),
    stamp(t(settled ? 'receipt.settled' : 'receipt.bill')),
    {text: timeOf(order.at, context)},
    destinationRows(order.terms.type, order, context),
    RULE,
    rows,
    grandTotal(t('money.total'), total),
    paymentRows(payments, context),
    due > 0 && due < total && grandTotal(t('receipt.due'), due),
  );
}

interface KitchenOrder extends Destination {
  type: OrderType;
  at: number;
  /** The receipt number of an order that is already paid. */
  receiptNo?: string;
  lines: readonly OrderLine[];
}

/** What to make, without prices. */
export const kitchenSlip = (order: KitchenOrder, context: SlipContext): Slip =>
  rowsOf(
    centred(context.t('receipt.kitchen').toUpperCase(), 'large'),
    order.receiptNo && {text: order.receiptNo},
    {text: timeOf(order.at, context)},
    destinationRows(order.type, order, context),
    RULE,
    ...order.lines.flatMap(line => [
      {text: `${formatQuantity(line.qtyMilli)} x ${lineTitle(line)}`, weight: 'large' as const},
      noteRow(line.note),
    ]),
    RULE,
  );

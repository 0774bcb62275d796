import {groupThousands, sum} from '../money';
import {MONEY_TENDERS, TENDERS, type Tender} from '../payments/records';
import {isMoneyTender} from '../sales/refunds';
import {cashDifference, expectedCash} from '../shifts/drawer';
import type {CashMovement, Shift} from '../shifts/records';
import {
  figure,
  figureIfAny,
  grandTotal,
  letterhead,
  rowsOf,
  RULE,
  stamp,
  timeOf,
  type Slip,
  type SlipContext,
  type SlipRow,
} from './slip';

export interface ShiftFile {
  shift: Shift;
  movements: readonly CashMovement[];
  terminalName: string;
}

function drawerRows({shift, movements}: ShiftFile, {t}: SlipContext) {
  const handedBack = shift.paidBack.cash ?? 0;
  const moved = (direction: CashMovement['direction']) =>
    movements
      .filter(movement => movement.direction === direction)
      .map(({reason, amount}): SlipRow => ({
        text: `${reason} (${groupThousands(amount)})`,
        style: 'indented',
      }));
  return rowsOf(
    figure(t('shift.float'), shift.openingCash),
    figure(t('shift.cashTaken'), (shift.tenders.cash ?? 0) + handedBack),
    figureIfAny(t('shift.cashHandedBack'), -handedBack),
    figureIfAny(t('shift.in'), shift.cashIn),
    moved('in'),
    figureIfAny(t('shift.out'), -shift.cashOut),
    moved('out'),
  );
}

function tenderRows(shift: Shift, {t}: SlipContext) {
  const row = (tender: Tender) => figureIfAny(t(`tender.${tender}`), shift.tenders[tender] ?? 0);
  const money = (sums: Shift['tenders']) => sum(MONEY_TENDERS, tender => sums[tender] ?? 0);
  const others = rowsOf(...TENDERS.filter(tender => !isMoneyTender(tender)).map(row));
  return rowsOf(
    {text: t('shift.byTender'), weight: 'bold'},
    ...MONEY_TENDERS.map(row),
    {...figure(t('money.total'), money(shift.tenders)), weight: 'bold'},
    money(shift.paidBack) > 0 && {
      text: t('shift.paidBack', {amount: groupThousands(money(shift.paidBack))}),
    },
    others.length > 0 && [RULE, {text: t('shift.notMoney'), weight: 'bold'}, ...others],
  );
}

/** The closing report. It shows the expected cash, so it is for after the count. */
export function shiftSlip(file: ShiftFile, context: SlipContext): Slip {
  const {shift} = file;
  const {closing} = shift;
  const {t, staffName} = context;
  return rowsOf(
    letterhead(context),
    stamp(t('shift.report')),
    {text: t('shift.terminal'), value: file.terminalName},
    {text: t('receipt.cashier'), value: staffName(shift.cashierId)},
    {text: t('shift.opened'), value: timeOf(shift.openedAt, context)},
    closing && {text: t('shift.closed'), value: timeOf(closing.at, context)},
    closing?.abandoned && {text: t('shift.closedByOwner'), value: staffName(closing.by)},
    figure(t('shift.saleCount'), shift.saleCount),
    RULE,
    tenderRows(shift, context),
    RULE,
    drawerRows(file, context),
    RULE,
    {...grandTotal(t('shift.expected'), expectedCash(shift)), weight: 'bold'},
    closing && [
      {...grandTotal(t('shift.counted'), closing.countedCash), weight: 'bold'},
      grandTotal(t('shift.difference'), cashDifference(shift) ?? 0),
    ],
  );
}

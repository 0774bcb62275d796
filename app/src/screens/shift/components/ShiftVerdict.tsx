import {cashDifference, formatRupiah, type Shift} from '@pos/core';
import {Badge, Banner} from '../../../components/Card';
import {useText} from '../../../i18n/useText';

const ACCENTS = {balanced: 'success', short: 'danger', over: 'warning'} as const;

/** Whether a closed shift's drawer was right, short or over. */
export function ShiftVerdict({shift, brief}: {shift: Shift; brief?: boolean}) {
  const t = useText();
  const difference = cashDifference(shift) ?? 0;
  const verdict = difference === 0 ? 'balanced' : difference < 0 ? 'short' : 'over';
  const accent = ACCENTS[verdict];
  const amount = formatRupiah(Math.abs(difference));
  return brief ? (
    <Badge accent={accent} label={t(`shift.${verdict}`)} />
  ) : (
    <Banner accent={accent} message={t(`shift.${verdict}By`, {amount})} />
  );
}

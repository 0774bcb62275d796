import {formatRupiah, isMoneyTender, type RefundPlan, type Sale, standingPayments} from '@pos/core';
import {Banner, Card, FigureRow} from '../../../components/Card';
import {Segmented} from '../../../components/Chips';
import {Labelled} from '../../../components/Input';
import {Sheet} from '../../../components/Sheet';
import {useText} from '../../../i18n/useText';
import {OpenShiftCard} from '../../shift/components/OpenShiftCard';

interface PayoutProps {
  sale: Sale;
  plan: RefundPlan;
  inCash: boolean;
  onInCash: (inCash: boolean) => void;
}

/** How much goes back to the customer, and through which tenders. */
export function Payout({sale, plan, inCash, onInCash}: PayoutProps) {
  const t = useText();
  const cashless = standingPayments(sale.payments).some(
    ({tender}) => tender !== 'cash' && isMoneyTender(tender),
  );
  return (
    <>
      {cashless && (
        <Labelled label={t('refund.payBackBy')} hint={inCash ? undefined : t('refund.byHand')}>
          <Segmented
            label={t('refund.payBackBy')}
            value={inCash}
            onChange={onInCash}
            options={[
              {value: false, label: t('refund.originalTender')},
              {value: true, label: t('tender.cash')},
            ]}
          />
        </Labelled>
      )}
      <Card>
        {plan.tenders.map(({tender, amount}) => (
          <FigureRow key={tender} label={t(`tender.${tender}`)} value={formatRupiah(amount)} />
        ))}
        <FigureRow strong label={t('refund.toPayBack')} value={formatRupiah(plan.total)} />
      </Card>
    </>
  );
}

/** Stands in for a void or refund form until there is a shift to pay it out of. */
export function ShiftFirstSheet(sheet: {title: string; onClose: () => void}) {
  const t = useText();
  return (
    <Sheet {...sheet}>
      <Banner accent="brand" message={t('refund.needsShift')} />
      <OpenShiftCard />
    </Sheet>
  );
}

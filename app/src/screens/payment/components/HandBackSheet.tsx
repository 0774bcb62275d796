import type {Bill} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Banner, Card} from '../../../components/Card';
import {showSuccess} from '../../../components/notices';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import type {Checkout} from '../../../hooks/useCheckout';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {PaymentRows} from './BillDetails';

interface HandBackProps {
  checkout: Checkout;
  bill: Bill;
  shiftId: string;
  onClose: () => void;
}

export function HandBackSheet({checkout, bill, shiftId, onClose}: HandBackProps) {
  const t = useText();
  const [id] = useState(newId);
  async function confirm() {
    if (!(await checkout.handBack(id, shiftId, bill))) return;
    onClose();
    showSuccess(t('payment.handedBack'));
  }
  const footer = (
    <>
      <Button kind="outline" className="flex-1" label={t('common.cancel')} onPress={onClose} />
      <Button kind="danger" className="flex-1" label={t('payment.handBackNow')} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={t('payment.handBack')} icon="cash-refund" onClose={onClose} footer={footer}>
      <Txt>{t('payment.handBackHow')}</Txt>
      <Card>
        <PaymentRows payments={bill.payments.filter(({tender}) => tender !== 'rounding')} />
      </Card>
      {bill.payments.some(({tender}) => tender === 'qris_dynamic') && (
        <Banner accent="warning" message={t('qris.handBack')} />
      )}
    </Sheet>
  );
}

import {billsOf, changeGiven, formatRupiah, lastBillOf, saleSlip, slipText} from '@pos/core';
import {lazy, Suspense, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {CARD} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {showFailure} from '../../../components/notices';
import {Txt} from '../../../components/Txt';
import {usePress} from '../../../hooks/usePress';
import {usePrint} from '../../../hooks/usePrint';
import {useFiledRecord} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';
import {loadSaleFile} from '../../../services/saleFiles';
import {share} from '../../../utils/share';
import {PrintsWaiting} from '../../printer/components/PrintsWaiting';
import {SlipAction} from './SlipAction';

const ReceiptSheet = lazy(async () => ({default: (await import('./ReceiptSheet')).ReceiptSheet}));

/** The change and receipt of the sale just made. It is not modal, so the next sale can start. */
export function SaleDone({saleId, onDismiss}: {saleId: string; onDismiss: () => void}) {
  const t = useText();
  const press = usePress();
  const {newReceipt} = usePrint();
  const sale = useFiledRecord('sale', saleId);
  const [showingReceipt, setShowingReceipt] = useState(false);

  if (!sale) return null;
  const bill = lastBillOf(sale);
  const {payments, total} = billsOf(sale)[bill ?? 0] ?? sale;
  const shareReceipt = () =>
    loadSaleFile(press, saleId).then(
      file => share(slipText(saleSlip(file, press.contextFor(sale.outletId), {bill}))),
      showFailure,
    );
  return (
    <View role="status" className={`${CARD} gap-2 p-3 shadow-lg`}>
      <View className="flex-row items-center gap-3 pl-1">
        <Icon name="check-circle" size={32} tone="successInk" />
        <View className="flex-1">
          <View role="group" aria-label={t('money.change')}>
            <Txt look="caption" tone="muted">
              {t('money.change')}
            </Txt>
            <Txt look="display" tone="warningInk">
              {formatRupiah(changeGiven(payments))}
            </Txt>
          </View>
          <Txt look="small" tone="muted">
            {t('receipt.paid', {amount: formatRupiah(total)})}
          </Txt>
        </View>
        <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onDismiss} />
      </View>
      <View className="flex-row gap-2">
        <SlipAction
          icon="receipt-text-outline"
          label={t('receipt.title')}
          onPress={() => setShowingReceipt(true)}
        />
        <SlipAction
          icon="printer-outline"
          label={t('print.print')}
          onPress={() => newReceipt(sale, bill)}
        />
        <SlipAction
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => void shareReceipt()}
        />
      </View>
      <PrintsWaiting />
      {showingReceipt && (
        <Suspense>
          <ReceiptSheet saleId={saleId} justSold onClose={() => setShowingReceipt(false)} />
        </Suspense>
      )}
    </View>
  );
}

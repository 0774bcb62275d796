import {formatDay, voucherState, type Promotion, type Voucher} from '@pos/core';
import {useMemo, useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button, Fab} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {COLUMN} from '../../../components/Screen';
import {Sheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useDevice} from '../../../context/DeviceContext';
import {useRecords} from '../../../hooks/useRecords';
import {translate, useLanguage, useText} from '../../../i18n/useText';
import {saveCsv} from '../../../utils/saveCsv';
import {describeOffer} from '../describe';
import {IssueVouchersForm} from './IssueVouchersForm';
import {VoucherRow} from './VoucherRow';

const MOST_SHOWN = 30;

interface Batch {
  id: string;
  promotion: Promotion;
  expiresOn: string;
  vouchers: Voucher[];
}

/** Newest first, since a batch's id rises with time. */
function useBatches(): Batch[] {
  const vouchers = useRecords('voucher');
  const promotions = useRecords('promotion');
  return useMemo(() => {
    const batches = new Map<string, Batch>();
    for (const voucher of vouchers) {
      const {batchId: id, promotionId, expiresOn} = voucher;
      const promotion = !batches.has(id) && promotions.find(offer => offer.id === promotionId);
      if (promotion) batches.set(id, {id, promotion, expiresOn, vouchers: []});
      batches.get(id)?.vouchers.push(voucher);
    }
    return [...batches.values()].sort((a, b) => (a.id < b.id ? 1 : -1));
  }, [vouchers, promotions]);
}

const usage = ({vouchers}: Batch) =>
  translate('offers.usage', {
    used: vouchers.filter(voucher => voucher.usedSaleId !== null).length,
    count: vouchers.length,
  });

function BatchSheet({batch, onClose}: {batch: Batch; onClose: () => void}) {
  const {promotion, vouchers} = batch;
  const t = useText();
  const language = useLanguage();
  const today = useDevice().store.today();

  function exportCodes() {
    const heading = [
      t('order.voucherCode'),
      t('order.promotion'),
      t('money.discount'),
      t('offers.lastDay'),
      t('offers.status'),
    ];
    const rows = vouchers.map(voucher => [
      voucher.id,
      promotion.name,
      describeOffer(promotion),
      voucher.expiresOn,
      t(`offers.state.${voucherState(voucher, promotion, today)}`),
    ]);
    return saveCsv(`vouchers-${today}-${batch.id.slice(-4)}.csv`, [heading, ...rows], language);
  }

  return (
    <Sheet
      icon="ticket-outline"
      title={promotion.name}
      subtitle={usage(batch)}
      onClose={onClose}
      footer={
        <Button
          icon="download"
          className="flex-1"
          label={t('offers.export')}
          onPress={exportCodes}
        />
      }>
      <View className="gap-2">
        {vouchers.slice(0, MOST_SHOWN).map(voucher => (
          <VoucherRow key={voucher.id} voucher={voucher} />
        ))}
      </View>
      {vouchers.length > MOST_SHOWN && <Txt tone="muted">{t('offers.restInExport')}</Txt>}
    </Sheet>
  );
}

export function VoucherBatches() {
  const t = useText();
  const language = useLanguage();
  const batches = useBatches();
  const [issuing, setIssuing] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = batches.find(batch => batch.id === openId);
  return (
    <>
      <FlatList
        data={batches}
        contentContainerClassName={`${COLUMN} pb-28`}
        ListEmptyComponent={<Empty icon="ticket-outline" message={t('offers.noVouchers')} />}
        renderItem={({item: batch}) => (
          <RowCard
            icon="ticket-outline"
            title={batch.promotion.name}
            subtitle={`${usage(batch)} · ${t('offers.until', {day: formatDay(batch.expiresOn, language)})}`}
            onPress={() => setOpenId(batch.id)}
          />
        )}
      />
      <Fab label={t('offers.issue')} onPress={() => setIssuing(true)} />
      {issuing && (
        <IssueVouchersForm
          onIssued={batchId => {
            setIssuing(false);
            setOpenId(batchId);
          }}
          onClose={() => setIssuing(false)}
        />
      )}
      {opened && <BatchSheet batch={opened} onClose={() => setOpenId(null)} />}
    </>
  );
}

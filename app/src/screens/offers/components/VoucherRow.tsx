import {formatDay, voucherState, type Voucher} from '@pos/core';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Badge, RowCard} from '../../../components/Card';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {useRecord} from '../../../hooks/useRecords';
import {useLanguage, useText} from '../../../i18n/useText';
import {share} from '../../../utils/share';
import {describeOffer} from '../describe';

export function VoucherRow({voucher}: {voucher: Voucher}) {
  const t = useText();
  const {business} = useTill();
  const today = useDevice().store.today();
  const day = formatDay(voucher.expiresOn, useLanguage());
  const promotion = useRecord('promotion', voucher.promotionId);
  if (!promotion) return null;
  const state = voucherState(voucher, promotion, today);
  const offer = describeOffer(promotion);
  return (
    <RowCard
      icon="ticket-outline"
      title={voucher.id}
      subtitle={`${offer} · ${t('offers.until', {day})}`}>
      {state === 'running' || state === 'not_started' ? (
        <IconButton
          icon="share-variant-outline"
          tone="brandInk"
          label={t('common.share')}
          onPress={() =>
            share(
              t('offers.voucherMessage', {business: business.name, code: voucher.id, offer, day}),
            )
          }
        />
      ) : (
        <View>
          <Badge accent="neutral" label={t(`offers.state.${state}`)} />
        </View>
      )}
    </RowCard>
  );
}

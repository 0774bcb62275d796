import {useState} from 'react';
import {View} from 'react-native';
import {Segmented} from '../../components/Chips';
import {Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import {LoyaltyRates} from './components/LoyaltyRates';
import {PromotionList} from './components/PromotionList';
import {VoucherBatches} from './components/VoucherBatches';

export default function PromotionsScreen() {
  const t = useText();
  const [part, setPart] = useState('promotions');
  return (
    <Screen title={t('view.Promotions')}>
      <View className="w-full max-w-3xl self-center px-4 pt-4">
        <Segmented
          label={t('view.Promotions')}
          options={[
            {value: 'promotions', label: t('view.Promotions')},
            {value: 'vouchers', label: t('offers.vouchers')},
            {value: 'points', label: t('tender.points')},
          ]}
          value={part}
          onChange={setPart}
        />
      </View>
      {part === 'promotions' && <PromotionList />}
      {part === 'vouchers' && <VoucherBatches />}
      {part === 'points' && <LoyaltyRates />}
    </Screen>
  );
}

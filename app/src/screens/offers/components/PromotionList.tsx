import {formatDay, promotionState, type Promotion} from '@pos/core';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Fab} from '../../../components/Button';
import {Badge, RowCard} from '../../../components/Card';
import {COLUMN} from '../../../components/Screen';
import {Empty} from '../../../components/States';
import {useDevice} from '../../../context/DeviceContext';
import {useRecords} from '../../../hooks/useRecords';
import {useLanguage, useText} from '../../../i18n/useText';
import {describeOffer} from '../describe';
import {PromotionForm} from './PromotionForm';

export function PromotionList() {
  const t = useText();
  const language = useLanguage();
  const today = useDevice().store.today();
  const promotions = [...useRecords('promotion')].sort((a, b) => (a.endsOn < b.endsOn ? 1 : -1));
  const [editing, setEditing] = useState<{promotion?: Promotion} | null>(null);
  return (
    <>
      <FlatList
        data={promotions}
        contentContainerClassName={`${COLUMN} pb-28`}
        ListEmptyComponent={
          <Empty icon="ticket-percent-outline" message={t('offers.noPromotions')} />
        }
        renderItem={({item: promotion}) => {
          const state = promotionState(promotion, today);
          const days = [promotion.startsOn, promotion.endsOn].map(day => formatDay(day, language));
          return (
            <RowCard
              icon={promotion.needsVoucher ? 'ticket-outline' : 'sale-outline'}
              title={promotion.name}
              subtitle={`${describeOffer(promotion)}\n${days.join(' – ')}`}
              onPress={() => setEditing({promotion})}>
              <View>
                <Badge
                  label={t(`offers.state.${state}`)}
                  accent={state === 'running' ? 'success' : 'neutral'}
                />
              </View>
            </RowCard>
          );
        }}
      />
      <Fab label={t('offers.addPromotion')} onPress={() => setEditing({})} />
      {editing && <PromotionForm {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}

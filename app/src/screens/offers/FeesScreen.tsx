import {sortedByName, type Fee} from '@pos/core';
import {useState} from 'react';
import {FlatList} from 'react-native';
import {Fab} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useRecords} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import {FeeForm} from './components/FeeForm';
import {describeRate} from './describe';

export default function FeesScreen() {
  const t = useText();
  const fees = sortedByName(useRecords('fee'));
  const [editing, setEditing] = useState<{fee?: Fee} | null>(null);
  return (
    <Screen back title={t('view.Fees')}>
      <FlatList
        data={fees}
        contentContainerClassName={`${COLUMN} pb-28`}
        ListEmptyComponent={<Empty icon="cash-plus" message={t('offers.noFees')} />}
        renderItem={({item: fee}) => (
          <RowCard
            icon="cash-plus"
            accent={fee.hidden ? 'neutral' : 'brand'}
            title={fee.name}
            subtitle={
              fee.hidden
                ? t('offers.state.withdrawn')
                : fee.orderTypes.map(type => t(`orderType.${type}`)).join(', ')
            }
            onPress={() => setEditing({fee})}>
            <Txt look="money">{describeRate(fee)}</Txt>
          </RowCard>
        )}
      />
      <Fab label={t('offers.addFee')} onPress={() => setEditing({})} />
      {editing && <FeeForm {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

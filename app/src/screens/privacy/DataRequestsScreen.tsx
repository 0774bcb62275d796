import {can} from '@pos/core';
import {useState} from 'react';
import {Fab} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useTill} from '../../context/TillContext';
import {useText} from '../../i18n/useText';
import {NewRequestSheet} from './components/NewRequestSheet';
import {RequestQueue} from './components/RequestQueue';

export default function DataRequestsScreen() {
  const t = useText();
  const {staff} = useTill();
  const [adding, setAdding] = useState(false);
  return (
    <Screen back title={t('view.DataRequests')}>
      {can(staff, ['crm']) ? (
        <RequestQueue />
      ) : (
        <Empty icon="account-remove-outline" message={t('privacy.takeOnly')} />
      )}
      <Fab label={t('privacy.newRequest')} onPress={() => setAdding(true)} />
      {adding && <NewRequestSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

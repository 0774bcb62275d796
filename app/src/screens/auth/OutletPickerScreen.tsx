import type {OutletChoice} from '@pos/core';
import {useEffect} from 'react';
import {RowCard} from '../../components/Card';
import {Empty, Fetched} from '../../components/States';
import {useAppDispatch} from '../../features/hooks';
import {tillChosen} from '../../features/session';
import {useText} from '../../i18n/useText';
import {useOutletChoicesQuery} from '../../services/account';
import {AccountActions} from './components/AccountActions';
import {AuthFrame} from './components/AuthFrame';

function Tills({outlets}: {outlets: OutletChoice[]}) {
  const t = useText();
  const dispatch = useAppDispatch();
  const tills = outlets
    .filter(outlet => outlet.active)
    .flatMap(outlet => outlet.terminals.map(terminal => ({outlet, terminal})));
  const only = tills.length === 1 ? tills[0]?.terminal : undefined;
  useEffect(() => {
    if (only) dispatch(tillChosen({outletId: only.outletId, terminalId: only.id}));
  }, [only, dispatch]);

  if (tills.length === 0) return <Empty icon="store-off-outline" message={t('picker.empty')} />;
  return tills.map(({outlet, terminal}) => (
    <RowCard
      key={terminal.id}
      icon="store-outline"
      title={outlet.name}
      subtitle={terminal.name}
      onPress={() => dispatch(tillChosen({outletId: outlet.id, terminalId: terminal.id}))}
    />
  ));
}

export function OutletPickerScreen() {
  const t = useText();
  return (
    <AuthFrame title={t('picker.title')} subtitle={t('picker.subtitle')}>
      <Fetched query={useOutletChoicesQuery()}>
        {({outlets}) => <Tills outlets={outlets} />}
      </Fetched>
      <AccountActions />
    </AuthFrame>
  );
}

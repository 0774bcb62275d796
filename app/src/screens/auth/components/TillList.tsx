import type {OutletChoice, Terminal} from '@pos/core';
import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Badge, Banner, RowCard} from '../../../components/Card';
import {Empty, Loading} from '../../../components/States';
import {useChooseTill} from '../../../hooks/useChooseTill';
import {explain, useText} from '../../../i18n/useText';

interface TillListProps {
  outlets: OutletChoice[];
  /** The terminal that this device is now. */
  currentId?: string;
  /** Takes the only till without asking. */
  automatic?: boolean;
  onRefresh: () => unknown;
}

export function TillList({outlets, currentId, automatic, onRefresh}: TillListProps) {
  const t = useText();
  const chooseTill = useChooseTill();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState('');
  const tills = outlets
    .filter(outlet => outlet.active)
    .flatMap(outlet => outlet.terminals.map(terminal => ({outlet, terminal})));

  async function choose(terminal: Terminal) {
    setBusy(true);
    setProblem('');
    await chooseTill(terminal).catch(error => setProblem(explain(error)));
    setBusy(false);
  }
  const only = automatic && tills.length === 1 ? tills[0]?.terminal : undefined;
  const chooseUnasked = useEffectEvent(choose);
  useEffect(() => void (only && chooseUnasked(only)), [only]);

  if (busy) return <Loading />;
  if (tills.length === 0) {
    return (
      <Empty icon="store-off-outline" message={t('picker.empty')}>
        <Button kind="tinted" icon="refresh" label={t('common.retry')} onPress={onRefresh} />
      </Empty>
    );
  }
  return (
    <>
      {problem !== '' && <Banner message={problem} />}
      {tills.map(({outlet, terminal}) => (
        <RowCard
          key={terminal.id}
          icon="store-outline"
          title={outlet.name}
          subtitle={terminal.name}
          onPress={terminal.id === currentId ? undefined : () => void choose(terminal)}>
          {terminal.id === currentId ? (
            <View>
              <Badge accent="success" label={t('devices.thisOne')} />
            </View>
          ) : null}
        </RowCard>
      ))}
    </>
  );
}

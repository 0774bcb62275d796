import {formatPercent, sortedByName, type Outlet, type Terminal} from '@pos/core';
import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Button, Fab, IconButton} from '../../components/Button';
import {Badge, Card, IconTile} from '../../components/Card';
import {COLUMN, Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import {useTill} from '../../context/TillContext';
import {useRecords} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import {OutletForm} from './components/OutletForm';
import {TerminalForm} from './components/TerminalForm';
import {activeFirst, clockTime} from './wording';

type Editing = {outlet?: Outlet} | {outletId: string; terminal?: Terminal};

function OutletCard({outlet, onEdit}: {outlet: Outlet; onEdit: (editing: Editing) => void}) {
  const t = useText();
  const here = useTill().outlet.id === outlet.id;
  const terminals = sortedByName(
    useRecords('terminal').filter(terminal => terminal.outletId === outlet.id),
  );
  const facts = [
    outlet.timeZone,
    outlet.taxBps > 0 && `${outlet.taxLabel || t('money.tax')} ${formatPercent(outlet.taxBps)}`,
    outlet.dayCutoffMinutes > 0 && t('outlet.turnsAt', {time: clockTime(outlet.dayCutoffMinutes)}),
  ];
  return (
    <Card role="group" aria-label={outlet.name}>
      <View className="flex-row items-start gap-3">
        <IconTile icon="store-outline" accent={outlet.active ? 'brand' : 'neutral'} />
        <View className="flex-1 gap-1">
          <Txt look="strong">{outlet.name}</Txt>
          {outlet.address !== '' && (
            <Txt look="small" tone="muted">
              {outlet.address}
            </Txt>
          )}
          <Txt look="small" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Txt>
          {here && <Badge accent="success" label={t('devices.thisOne')} />}
          {!outlet.active && <Badge accent="neutral" label={t('outlet.closed')} />}
        </View>
        <IconButton
          icon="pencil-outline"
          tone="brandInk"
          label={t('outlet.edit')}
          onPress={() => onEdit({outlet})}
        />
      </View>
      {outlet.active && (
        <View className="flex-row flex-wrap gap-2 border-t border-line pt-3">
          {activeFirst(terminals).map(terminal => (
            <Button
              key={terminal.id}
              kind={terminal.active ? 'tinted' : 'quiet'}
              icon={terminal.active ? 'cash-register' : 'cancel'}
              className="max-w-full"
              label={terminal.active ? terminal.name : t('terminal.retired', {name: terminal.name})}
              onPress={() => onEdit({outletId: outlet.id, terminal})}
            />
          ))}
          <Button
            kind="quiet"
            icon="plus"
            label={t('terminal.add')}
            onPress={() => onEdit({outletId: outlet.id})}
          />
        </View>
      )}
    </Card>
  );
}

export default function OutletsScreen() {
  const t = useText();
  const outlets = activeFirst(sortedByName(useRecords('outlet')));
  const [editing, setEditing] = useState<Editing>();
  const close = () => setEditing(undefined);
  return (
    <Screen back title={t('view.Outlets')}>
      <FlatList
        data={outlets}
        contentContainerClassName={`${COLUMN} pb-28`}
        renderItem={({item}) => <OutletCard outlet={item} onEdit={setEditing} />}
      />
      <Fab label={t('outlet.add')} onPress={() => setEditing({})} />
      {editing &&
        ('outletId' in editing ? (
          <TerminalForm {...editing} onClose={close} />
        ) : (
          <OutletForm {...editing} onClose={close} />
        ))}
    </Screen>
  );
}

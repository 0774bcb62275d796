import {formatRupiah, type TableState} from '@pos/core';
import {useRef} from 'react';
import {View} from 'react-native';
import {Badge, type Accent} from '../../../components/Card';
import {PopupMenu, type MenuAction, type PopupMenuHandle} from '../../../components/PopupMenu';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {LongPressArea} from '../../../platform/gestures';
import type {Seat} from '../useFloor';
import {elapsed} from '../wording';

const LOOKS: Record<TableState, [border: string, accent: Accent]> = {
  free: ['border-line', 'neutral'],
  occupied: ['border-brandInk', 'brand'],
  billing: ['border-warningInk', 'warning'],
  settled: ['border-successInk', 'success'],
};

export function TableCard({
  seat,
  now,
  actions,
  onPress,
}: {
  seat: Seat;
  now: number;
  actions: MenuAction[];
  onPress: () => void;
}) {
  const t = useText();
  const menu = useRef<PopupMenuHandle>(null);
  const {table, host, bills, total, state} = seat;
  const [border, accent] = LOOKS[state];
  const details = host
    ? [t('tables.joinedInto', {label: host.label})]
    : [
        table.seatedAt !== null && elapsed(table.seatedAt, now),
        bills.length > 1 && t('tables.bills', {bills: bills.length}),
      ];
  return (
    <View testID={`table-${table.label}`} className={`grow rounded-2xl border bg-card ${border}`}>
      <LongPressArea onLongPress={() => menu.current?.open()}>
        {pressable => (
          <Tappable {...pressable} onPress={onPress} className="min-h-36 grow gap-1.5 p-3">
            <Txt look="figure" numberOfLines={2} className="pr-9">
              {table.label}
            </Txt>
            <Badge label={t(`tables.${state}`)} accent={accent} />
            <View className="grow" />
            {!host && total > 0 && <Txt look="money">{formatRupiah(total)}</Txt>}
            <Txt look="small" tone="muted">
              {details.filter(Boolean).join(' · ')}
            </Txt>
          </Tappable>
        )}
      </LongPressArea>
      <View className="absolute right-0 top-0.5">
        <PopupMenu ref={menu} label={t('tables.actions', {label: table.label})} actions={actions} />
      </View>
    </View>
  );
}

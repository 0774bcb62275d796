import {formatDateTime, formatRupiah, formatTime, type CashMovement, type Shift} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Badge, Card, FigureRow, IconTile, RowCard} from '../../../components/Card';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useRecord} from '../../../hooks/useRecords';
import {useShiftFile} from '../../../hooks/useSaleFiles';
import {useLanguage, useText} from '../../../i18n/useText';
import {CASH_ICONS, MoveCashSheet} from './MoveCashSheet';

/** This till's open shift. It shows no takings, because the count is blind. */
export function RunningShift({shift, onCount}: {shift: Shift; onCount: () => void}) {
  const t = useText();
  const language = useLanguage();
  const {timeZone} = useTill().outlet;
  const terminal = useRecord('terminal', shift.terminalId);
  const cashier = useRecord('staff', shift.cashierId);
  const movements = useShiftFile(shift.id).currentData?.movements;
  const [moving, setMoving] = useState<CashMovement['direction'] | null>(null);
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon="cash-register" accent="success" />
          <View className="flex-1">
            <Txt look="strong">{`${terminal?.name} · ${cashier?.name}`}</Txt>
            <Txt look="small" tone="muted">
              {formatDateTime(shift.openedAt, timeZone, language)}
            </Txt>
          </View>
          <Badge accent="success" label={t('shift.running')} />
        </View>
        <FigureRow label={t('shift.float')} value={formatRupiah(shift.openingCash)} />
        <FigureRow label={t('shift.saleCount')} value={String(shift.saleCount)} />
        <View className="flex-row gap-3">
          {(['in', 'out'] as const).map(direction => (
            <Button
              key={direction}
              kind="tinted"
              className="flex-1"
              icon={CASH_ICONS[direction]}
              label={t(`shift.${direction}`)}
              onPress={() => setMoving(direction)}
            />
          ))}
        </View>
        <Button label={t('shift.close')} onPress={onCount} />
      </Card>
      {movements?.map(({id, direction, amount, reason, at}) => (
        <RowCard
          key={id}
          icon={CASH_ICONS[direction]}
          accent={direction === 'in' ? 'success' : 'warning'}
          title={reason}
          subtitle={formatTime(at, timeZone)}>
          <Txt look="money">{formatRupiah(direction === 'in' ? amount : -amount)}</Txt>
        </RowCard>
      ))}
      {moving && (
        <MoveCashSheet shiftId={shift.id} direction={moving} onClose={() => setMoving(null)} />
      )}
    </>
  );
}

import {can, shiftSlip, type ShiftFile} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {Fetched} from '../../../components/States';
import {useTill} from '../../../context/TillContext';
import {useOpenShift} from '../../../hooks/useOpenShift';
import {usePress} from '../../../hooks/usePress';
import {usePrint} from '../../../hooks/usePrint';
import {useShiftFile} from '../../../hooks/useSaleFiles';
import {useText} from '../../../i18n/useText';
import {Paper} from '../../sales/components/Paper';
import {SlipButtons} from '../../sales/components/SlipButtons';
import {CountSheet} from './CountSheet';
import {ShiftVerdict} from './ShiftVerdict';

/** A shift's report. Open it on a running shift only for those who may read reports. */
export function ShiftSheet({shiftId, onClose}: {shiftId: string; onClose: () => void}) {
  const t = useText();
  const {staff, outlet} = useTill();
  const {contextFor} = usePress();
  const {print} = usePrint();
  const ownShift = useOpenShift();
  const query = useShiftFile(shiftId);
  const [closing, setClosing] = useState(false);
  const file = query.currentData;
  const slipOf = (file: ShiftFile) => shiftSlip(file, contextFor(file.shift.outletId));
  const mayClose =
    file?.shift.outletId === outlet.id && shiftId !== ownShift?.id && can(staff, ['manage']);

  const footer = file && (
    <SlipButtons slip={slipOf(file)} onPrint={() => print({kind: 'shift', shiftId})} />
  );
  return (
    <Sheet title={t('shift.report')} icon="cash-register" footer={footer} onClose={onClose}>
      <Fetched query={query}>
        {file => (
          <>
            {file.shift.closing ? (
              <ShiftVerdict shift={file.shift} />
            ) : (
              <Banner accent="brand" message={t('shift.stillOpen')} />
            )}
            {mayClose && !file.shift.closing && (
              <Button
                kind="outline"
                label={t('shift.closeAbandoned')}
                onPress={() => setClosing(true)}
              />
            )}
            <Paper slip={slipOf(file)} />
          </>
        )}
      </Fetched>
      {closing && <CountSheet shiftId={shiftId} abandoned onClose={() => setClosing(false)} />}
    </Sheet>
  );
}

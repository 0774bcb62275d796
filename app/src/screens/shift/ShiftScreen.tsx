import {cashDifference, expectedCash, field, formatRupiah} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button} from '../../components/Button';
import {Card, FigureRow} from '../../components/Card';
import {TextField} from '../../components/Fields';
import {Page, Screen} from '../../components/Screen';
import {useOpenShift} from '../../hooks/useOpenShift';
import {useFiledRecord} from '../../hooks/useRecords';
import {useSubmit} from '../../hooks/useSubmit';
import {typedMoney, useTypedForm} from '../../hooks/useTypedForm';
import {useText} from '../../i18n/useText';
import {newId} from '../../utils/newId';
import {OpenShiftCard} from './components/OpenShiftCard';

const schema = z.object({countedCash: typedMoney(field.rupiah)});

function CloseShiftCard({
  shiftId,
  onClosed,
}: {
  shiftId: string;
  onClosed: (shiftId: string) => void;
}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const {control, handleSubmit} = useTypedForm(schema, {countedCash: ''});
  const close = handleSubmit(async ({countedCash}) => {
    if (await submit([{id, kind: 'shift.close', data: {shiftId, countedCash}}])) onClosed(shiftId);
  });
  return (
    <Card>
      <TextField control={control} name="countedCash" label={t('shift.counted')} money />
      <Button label={t('shift.close')} onPress={close} />
    </Card>
  );
}

export default function ShiftScreen() {
  const t = useText();
  const shift = useOpenShift();
  const [closedId, setClosedId] = useState('');
  const closed = useFiledRecord('shift', closedId);
  return (
    <Screen title={t('view.Shift')}>
      <Page>
        {shift ? <CloseShiftCard shiftId={shift.id} onClosed={setClosedId} /> : <OpenShiftCard />}
        {!shift && closed?.closing && (
          <Card>
            <FigureRow label={t('shift.expected')} value={formatRupiah(expectedCash(closed))} />
            <FigureRow
              label={t('shift.counted')}
              value={formatRupiah(closed.closing.countedCash)}
            />
            <FigureRow
              strong
              label={t('shift.difference')}
              value={formatRupiah(cashDifference(closed) ?? 0)}
            />
          </Card>
        )}
      </Page>
    </Screen>
  );
}

import {can, field, formatDateTime, type Shift} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {Banner, Card} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {useTill} from '../../../context/TillContext';
import {useRecord, useRecords} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {useLanguage, useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {CountSheet} from './CountSheet';

const schema = z.object({openingCash: typedMoney(field.rupiah)});

function FloatCard() {
  const t = useText();
  const submit = useSubmit();
  const {terminalId} = useTill();
  const [id] = useState(newId);
  const {control, handleSubmit, formState} = useTypedForm(schema, {openingCash: ''});
  const open = handleSubmit(({openingCash}) =>
    submit([{id, kind: 'shift.open', data: {terminalId, openingCash}}]),
  );
  return (
    <Card>
      <TextField
        control={control}
        name="openingCash"
        label={t('shift.float')}
        hint={t('shift.floatHint')}
        money
        onSubmitEditing={() => void open()}
      />
      <Button label={t('shift.open')} busy={formState.isSubmitting} onPress={open} />
    </Card>
  );
}

function TerminalTakenCard({shift}: {shift: Shift}) {
  const t = useText();
  const language = useLanguage();
  const {staff, outlet} = useTill();
  const name = useRecord('staff', shift.cashierId)?.name ?? '';
  const time = formatDateTime(shift.openedAt, outlet.timeZone, language);
  const [closing, setClosing] = useState(false);
  return (
    <Card>
      <Banner accent="warning" message={t('shift.elsewhere', {name, time})} />
      {can(staff, ['manage']) && (
        <Button kind="outline" label={t('shift.closeAbandoned')} onPress={() => setClosing(true)} />
      )}
      {closing && <CountSheet shiftId={shift.id} abandoned onClose={() => setClosing(false)} />}
    </Card>
  );
}

/** For a till with no open shift: opens one, or says who holds the terminal. */
export function OpenShiftCard() {
  const {terminalId} = useTill();
  const other = useRecords('shift').find(shift => shift.terminalId === terminalId);
  return other ? <TerminalTakenCard shift={other} /> : <FloatCard />;
}

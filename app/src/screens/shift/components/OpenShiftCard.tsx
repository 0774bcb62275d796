import {field} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {useTill} from '../../../context/TillContext';
import {useSubmit} from '../../../hooks/useSubmit';
import {typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const schema = z.object({openingCash: typedMoney(field.rupiah)});

export function OpenShiftCard() {
  const t = useText();
  const submit = useSubmit();
  const {terminalId} = useTill();
  const [id] = useState(newId);
  const {control, handleSubmit} = useTypedForm(schema, {openingCash: ''});
  const open = handleSubmit(({openingCash}) =>
    submit([{id, kind: 'shift.open', data: {terminalId, openingCash}}]),
  );
  return (
    <Card>
      <TextField
        control={control}
        name="openingCash"
        label={t('shift.float')}
        money
        onSubmitEditing={() => void open()}
      />
      <Button label={t('shift.open')} onPress={open} />
    </Card>
  );
}

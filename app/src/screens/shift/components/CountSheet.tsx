import {field} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Banner} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useRecord} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const schema = z.object({countedCash: typedMoney(field.rupiah)});

interface CountSheetProps {
  shiftId: string;
  /** It is another installation's shift. */
  abandoned?: boolean;
  onCounted?: () => void;
  onClose: () => void;
}

/** The blind count that closes a shift. */
export function CountSheet({shiftId, abandoned, onCounted, onClose}: CountSheetProps) {
  const t = useText();
  const submit = useSubmit();
  const partPaid = useRecord('shift', shiftId)?.loosePaymentIds.length;
  const [id] = useState(newId);
  const {control, handleSubmit, formState} = useTypedForm(schema, {countedCash: ''});
  const save = handleSubmit(async ({countedCash}) => {
    if (!(await submit([{id, kind: 'shift.close', data: {shiftId, countedCash}}]))) return;
    onClose();
    onCounted?.();
  });
  return (
    <FormSheet
      title={t(abandoned ? 'shift.closeAbandoned' : 'shift.close')}
      icon="cash-register"
      formState={formState}
      saveLabel={t('shift.close')}
      onSave={save}
      onClose={onClose}>
      {abandoned && <Banner accent="warning" message={t('shift.abandonedHelp')} />}
      {Boolean(partPaid) && <Banner accent="warning" message={t('shift.partPaid')} />}
      <TextField
        control={control}
        name="countedCash"
        label={t('shift.counted')}
        hint={t('shift.countHint')}
        money
        autoFocus
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}

import {field, formatQuantity, type OrderLine} from '@pos/core';
import {useEffect} from 'react';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useLayout} from '../../../hooks/useLayout';
import {typedQuantity, useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';

const schema = z.object({qtyMilli: typedQuantity(field.quantity), note: field.note.trim()});

interface LineSheetProps {
  title: string;
  weighed: boolean;
  /** Undefined for a piece that is being weighed for the first time. */
  line?: OrderLine;
  /** Returns false when the cart refused it. A quantity of 0 removes the line. */
  onSave: (values: z.output<typeof schema>) => boolean;
  onClose: () => void;
}

export function LineSheet({title, weighed, line, onSave, onClose}: LineSheetProps) {
  const t = useText();
  const {wide} = useLayout();
  const quantity = line ? formatQuantity(line.qtyMilli) : '';
  const {control, formState, handleSubmit, resetField} = useTypedForm(schema, {
    qtyMilli: quantity,
    note: line?.note ?? '',
  });
  // The line can be scanned again while this is open.
  useEffect(() => resetField('qtyMilli', {defaultValue: quantity}), [quantity, resetField]);
  const apply = (values: z.output<typeof schema>) => onSave(values) && onClose();
  const save = handleSubmit(apply);

  return (
    <FormSheet
      icon={weighed ? 'scale' : 'pencil-outline'}
      title={title}
      formState={formState}
      saveLabel={t(line ? 'common.save' : 'common.add')}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="qtyMilli"
        label={t(weighed ? 'order.weight' : 'order.quantity')}
        inputMode="decimal"
        autoFocus={wide || weighed}
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
      <TextField
        control={control}
        name="note"
        label={t('order.note')}
        placeholder={t('order.noteExample')}
        onSubmitEditing={() => void save()}
      />
      {line && (
        <Button
          kind="quietDanger"
          icon="trash-can-outline"
          label={t('order.removeLine')}
          onPress={() => apply({qtyMilli: 0, note: ''})}
        />
      )}
    </FormSheet>
  );
}

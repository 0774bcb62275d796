import {changedFields, terminalFields, type Terminal} from '@pos/core';
import {useState} from 'react';
import {TextField, ToggleField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

interface TerminalFormProps {
  outletId: string;
  terminal?: Terminal;
  onClose: () => void;
}

export function TerminalForm({outletId, terminal, onClose}: TerminalFormProps) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const {control, handleSubmit, formState} = useTypedForm(
    terminalFields,
    terminal ?? {outletId, name: '', active: true},
  );
  const save = handleSubmit(async fields => {
    const data = {id: terminal?.id ?? id, changes: changedFields(terminal, fields)};
    if (await submit([{id, kind: 'terminal.save', data}])) onClose();
  });
  return (
    <FormSheet
      icon="cash-register"
      title={t(terminal ? 'terminal.edit' : 'terminal.add')}
      subtitle={t('terminal.hint')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        onSubmitEditing={() => void save()}
      />
      {terminal && (
        <ToggleField
          control={control}
          name="active"
          label={t('terminal.inUse')}
          hint={t('terminal.inUseHint')}
        />
      )}
    </FormSheet>
  );
}

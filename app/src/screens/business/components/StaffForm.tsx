import {changedFields, staffFields, type Staff} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ToggleField} from '../../../components/Fields';
import {showFailure, showWarning} from '../../../components/notices';
import {FormSheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/DeviceContext';
import {useSubmit} from '../../../hooks/useSubmit';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {useIssueResetMutation} from '../../../services/staff';
import {newId} from '../../../utils/newId';
import {CodeSheet} from './CodeSheet';
import {GrantFields} from './GrantFields';

interface StaffFormProps {
  staff: Staff;
  /** Known only with a connection. */
  email?: string;
  onClose: () => void;
}

export function StaffForm({staff, email, onClose}: StaffFormProps) {
  const t = useText();
  const {loop} = useDevice();
  const submit = useSubmit();
  const [id] = useState(newId);
  const [issueReset, reset] = useIssueResetMutation();
  const before = staffFields.parse(staff);
  const {control, handleSubmit, formState} = useTypedForm(staffFields, before);

  const save = handleSubmit(async fields => {
    const data = {id: staff.id, changes: changedFields(before, fields)};
    if (!(await submit([{id, kind: 'staff.save', data}]))) return;
    if (loop.status.state === 'offline') showWarning(t('staff.savedOffline'));
    onClose();
  });

  return (
    <FormSheet
      icon="account-outline"
      title={staff.name}
      subtitle={email}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <GrantFields control={control} />
      <ToggleField
        control={control}
        name="active"
        label={t('staff.active')}
        hint={t('staff.activeHint')}
      />
      {staff.active && (
        <Button
          kind="tinted"
          icon="lock-reset"
          label={t('reset.issue')}
          busy={reset.isLoading}
          onPress={() => issueReset(staff.id).unwrap().catch(showFailure)}
        />
      )}
      {reset.data && (
        <CodeSheet {...reset.data} purpose="reset" email={email ?? ''} onClose={reset.reset} />
      )}
    </FormSheet>
  );
}

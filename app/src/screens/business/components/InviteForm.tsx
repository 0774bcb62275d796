import {inviteSchema, type Invite} from '@pos/core';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/DeviceContext';
import {useRecords} from '../../../hooks/useRecords';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {explain, useText} from '../../../i18n/useText';
import {useInviteMutation, useWithdrawInviteMutation} from '../../../services/staff';
import type {Handover} from './CodeSheet';
import {GrantFields} from './GrantFields';

interface InviteFormProps {
  /** An open invite. Its code cannot be shown again, so saving replaces it. */
  invite?: Invite;
  onIssued: (handover: Handover) => void;
  onClose: () => void;
}

export function InviteForm({invite, onIssued, onClose}: InviteFormProps) {
  const t = useText();
  const {loop} = useDevice();
  const openIds = useRecords('outlet').flatMap(outlet => (outlet.active ? outlet.id : []));
  const [sendInvite] = useInviteMutation();
  const [withdrawInvite, withdrawal] = useWithdrawInviteMutation();
  const {control, handleSubmit, setError, formState} = useTypedForm(
    inviteSchema,
    invite ?? {
      email: '',
      role: 'cashier',
      extraPermissions: [],
      outletIds: openIds.length === 1 ? openIds : [],
    },
  );
  const fail = (error: unknown) => setError('root', {message: explain(error)});

  const save = handleSubmit(async fields => {
    // The invite may name an outlet that is still in the queue.
    if (loop.status.pending > 0) await loop.sync();
    await sendInvite(fields)
      .unwrap()
      .then(issued => onIssued({...issued, purpose: 'invite', email: fields.email}), fail);
  });

  return (
    <FormSheet
      icon="account-plus-outline"
      title={t(invite ? 'invite.open' : 'invite.add')}
      subtitle={invite?.email}
      saveLabel={t(invite ? 'invite.renew' : 'invite.create')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      {!invite && (
        <TextField
          control={control}
          name="email"
          label={t('auth.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
      <GrantFields control={control} />
      {formState.errors.root?.message && <Banner message={formState.errors.root.message} />}
      {invite && (
        <Button
          kind="quietDanger"
          icon="email-remove-outline"
          label={t('invite.withdraw')}
          busy={withdrawal.isLoading}
          onPress={() => withdrawInvite(invite.id).unwrap().then(onClose, fail)}
        />
      )}
    </FormSheet>
  );
}

import {
  EMPLOYEE_ROLES,
  GRANTABLE_PERMISSIONS,
  ROLE_PERMISSIONS,
  sortedByName,
  type grantFields,
} from '@pos/core';
import {useWatch, type Control} from 'react-hook-form';
import type * as z from 'zod';
import {ChecksField, SelectField} from '../../../components/Fields';
import {useRecords} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';

type Rights = z.input<typeof grantFields>;

/** The part that the invite form and the staff form share. */
export function GrantFields<Values extends Rights, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useText();
  // The library's path types cannot see that a form with more fields still has these.
  const control = props.control as unknown as Control<Rights>;
  const [role, outletIds] = useWatch({control, name: ['role', 'outletIds']});
  const outlets = sortedByName(useRecords('outlet')).filter(
    outlet => outlet.active || outletIds.includes(outlet.id),
  );
  return (
    <>
      <SelectField
        control={control}
        name="role"
        label={t('staff.role')}
        hint={t(`roleHint.${role}`)}
        options={EMPLOYEE_ROLES.map(value => ({value, label: t(`role.${value}`)}))}
      />
      <ChecksField
        control={control}
        name="outletIds"
        label={t('staff.outlets')}
        options={outlets.map(outlet => ({value: outlet.id, label: outlet.name}))}
      />
      <ChecksField
        control={control}
        name="extraPermissions"
        label={t('staff.extras')}
        options={GRANTABLE_PERMISSIONS.filter(value => !ROLE_PERMISSIONS[role].includes(value)).map(
          value => ({value, label: t(`permission.${value}`)}),
        )}
      />
    </>
  );
}

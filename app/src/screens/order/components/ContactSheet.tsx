import {contactFields, field, formatPhone} from '@pos/core';
import {TextField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useMember} from '../../../hooks/useMember';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import type {ContactDetails} from '../../../features/cart';
import {useContact} from '../orderFacts';
import type {OrderParts} from './parts';

const deliveryFields = contactFields.extend({address: field.note.trim().min(1)});

function ContactForm({cart, actions, show, known}: OrderParts & {known: ContactDetails | null}) {
  const t = useText();
  const member = useMember(cart.terms.memberId);
  const delivery = cart.terms.type === 'delivery';
  const {control, formState, handleSubmit} = useTypedForm(
    delivery ? deliveryFields : contactFields,
    {
      name: known?.name ?? member?.name ?? '',
      phone: known?.phone ?? formatPhone(member?.phone ?? ''),
      address: known?.address ?? '',
    },
  );
  const save = handleSubmit(contact => actions.setContact(contact) && show(null));
  return (
    <FormSheet
      icon={delivery ? 'moped-outline' : 'account-edit-outline'}
      title={t(delivery ? 'order.deliverTo' : 'order.orderFor')}
      formState={formState}
      onSave={save}
      onClose={() => show(null)}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        onSubmitEditing={() => void save()}
      />
      <TextField control={control} name="phone" label={t('members.phone')} inputMode="tel" />
      {delivery && (
        <TextField control={control} name="address" label={t('order.address')} multiline />
      )}
    </FormSheet>
  );
}

export function ContactSheet(parts: OrderParts) {
  const known = useContact(parts.cart.orderId);
  // A saved contact is read from disk, so it can arrive after the form is drawn.
  return <ContactForm key={known ? 'known' : 'blank'} {...parts} known={known} />;
}

import {formatPhone} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {useText} from '../../../i18n/useText';
import {NewRequestSheet} from './NewRequestSheet';
import type {Customer} from './RequestFields';

export function RequestErasureButton({name, phone}: Customer) {
  const t = useText();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="quietDanger" label={t('privacy.askErasure')} onPress={() => setOpen(true)} />
      {open && (
        <NewRequestSheet
          customer={{name, phone: formatPhone(phone)}}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

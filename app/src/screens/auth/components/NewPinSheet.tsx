import {useState} from 'react';
import {Sheet} from '../../../components/Sheet';
import type {Person} from '../../../features/session';
import {useText} from '../../../i18n/useText';
import {signOut} from '../../../services/account';
import {pins} from '../../../services/clients';
import {PinCheck} from './PinCheck';
import {PinPad} from './PinPad';

interface NewPinProps {
  person: Person;
  /** An existing PIN is asked for first, so that a passer-by cannot swap in their own. */
  replacing?: boolean;
  onSet: () => unknown;
  onClose: () => void;
}

export function NewPinSheet({person, replacing, onSet, onClose}: NewPinProps) {
  const t = useText();
  const [proven, setProven] = useState(!replacing);
  const [first, setFirst] = useState('');
  const [differed, setDiffered] = useState(false);

  async function enter(pin: string) {
    setDiffered(first !== '' && pin !== first);
    if (pin !== first) return setFirst(first === '' ? pin : '');
    await pins.set(person.sessionId, pin);
    await onSet();
  }

  const step = first === '' ? 'pin.choose' : 'pin.repeat';
  return (
    <Sheet
      icon="dialpad"
      title={t(proven ? step : 'pin.current')}
      subtitle={t('pin.purpose')}
      onClose={onClose}>
      {proven ? (
        <PinPad onEntered={enter} problem={differed ? t('pin.differ') : undefined} />
      ) : (
        <PinCheck
          check={pin => pins.check(person.sessionId, pin)}
          onRight={() => setProven(true)}
          onNone={() => void signOut(person)}
        />
      )}
    </Sheet>
  );
}

import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/Sheet';
import {useAppSelector} from '../../../features/hooks';
import {selectPersonAtTill} from '../../../features/session';
import {useText} from '../../../i18n/useText';
import {lockTill, signOut} from '../../../services/account';
import {pins} from '../../../services/clients';
import {NewPinSheet} from './NewPinSheet';

export function AccountActions() {
  const t = useText();
  const person = useAppSelector(selectPersonAtTill);
  const [asking, setAsking] = useState<'pin' | 'signOut' | null>(null);
  if (!person) return null;

  const close = () => setAsking(null);
  const switchUser = async () =>
    (await pins.has(person.sessionId)) ? lockTill() : setAsking('pin');
  return (
    <View>
      {person.businessId && (
        <Button
          kind="quiet"
          icon="account-switch-outline"
          label={t('lock.switchUser')}
          onPress={switchUser}
        />
      )}
      <Button
        kind="quietDanger"
        icon="logout"
        label={t('shell.signOut')}
        onPress={() => setAsking('signOut')}
      />
      {asking === 'pin' && <NewPinSheet person={person} onSet={lockTill} onClose={close} />}
      {asking === 'signOut' && (
        <ConfirmSheet
          title={t('shell.signOutTitle')}
          message={t('auth.signOutBody')}
          confirmLabel={t('shell.signOut')}
          onConfirm={() => signOut(person)}
          onClose={close}
        />
      )}
    </View>
  );
}

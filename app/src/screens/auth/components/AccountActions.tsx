import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/Sheet';
import {useAppSelector} from '../../../features/hooks';
import {useText} from '../../../i18n/useText';
import {signOut} from '../../../services/account';

export function AccountActions() {
  const t = useText();
  const personId = useAppSelector(state => state.session.person?.id);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="quietDanger"
        icon="logout"
        label={t('shell.signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && personId && (
        <ConfirmSheet
          title={t('shell.signOutTitle')}
          message={t('shell.signOutBody')}
          confirmLabel={t('shell.signOut')}
          onConfirm={() => signOut(personId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

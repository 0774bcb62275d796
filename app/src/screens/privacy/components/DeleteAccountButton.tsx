import {useState} from 'react';
import {Button, type ButtonProps} from '../../../components/Button';
import {showSuccess} from '../../../components/notices';
import {Txt} from '../../../components/Txt';
import {useAppSelector} from '../../../features/hooks';
import {useLanguage, useText} from '../../../i18n/useText';
import {forgetPerson} from '../../../services/account';
import {deleteAccount} from '../../../services/privacy';
import {PasswordSheet} from './PasswordSheet';

interface Props extends Pick<ButtonProps, 'kind'> {
  /** Runs while the person can still use the server. */
  first?: () => Promise<void>;
}

export function DeleteAccountButton({kind = 'quietDanger', first}: Props) {
  const t = useText();
  const language = useLanguage();
  const personId = useAppSelector(state => state.session.person?.id ?? '');
  const [confirming, setConfirming] = useState(false);

  async function confirm(password: string) {
    await first?.();
    await deleteAccount(password, language);
    await forgetPerson(personId);
    showSuccess(t('privacy.accountDeleted'));
  }

  return (
    <>
      <Button kind={kind} label={t('privacy.deleteAccount')} onPress={() => setConfirming(true)} />
      {confirming && (
        <PasswordSheet
          title={t('privacy.accountConfirmTitle')}
          confirmLabel={t('privacy.accountConfirm')}
          onConfirm={confirm}
          onClose={() => setConfirming(false)}>
          <Txt>{t('privacy.accountConfirmBody')}</Txt>
        </PasswordSheet>
      )}
    </>
  );
}

import {accessCodeLink, formatDateTime, type IssuedCode} from '@pos/core';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {showFailure} from '../../../components/notices';
import {QrCode} from '../../../components/QrCode';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useTill} from '../../../context/TillContext';
import {useAppSelector} from '../../../features/hooks';
import {useLanguage, useText} from '../../../i18n/useText';
import {openLink} from '../../../platform/links';
import {share} from '../../../utils/share';

export interface Handover extends IssuedCode {
  purpose: 'invite' | 'reset';
  email: string;
}

/** Hands a code over through the device's own mail app or share sheet. The server sends no mail. */
export function CodeSheet({purpose, email, onClose, ...issued}: Handover & {onClose: () => void}) {
  const t = useText();
  const language = useLanguage();
  const {business, outlet} = useTill();
  const serverUrl = useAppSelector(state => issued.publicUrl ?? state.session.serverUrl);
  const values = {
    business: business.name,
    code: issued.code,
    server: serverUrl,
    link: accessCodeLink(serverUrl, issued.code),
    until: formatDateTime(issued.expiresAt, outlet.timeZone, language),
  };
  const subject = t(`${purpose}.subject`, values);
  const body = t('code.message', values);
  const mail = `mailto:${encodeURIComponent(email).replace('%40', '@')}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;

  const footer = (
    <>
      <Button
        kind="outline"
        icon="share-variant-outline"
        className="flex-1"
        label={t('common.share')}
        onPress={() => share(`${subject}\n\n${body}`)}
      />
      <Button
        icon="email-outline"
        className="flex-1"
        label={t('code.mail')}
        onPress={() => openLink(mail).catch(() => showFailure({code: 'no_mail_app'}))}
      />
    </>
  );
  return (
    <Sheet
      icon="email-fast-outline"
      title={t(`${purpose}.ready`)}
      subtitle={email}
      onClose={onClose}
      footer={footer}>
      <Card className="items-center">
        <QrCode value={values.link} size={168} label={t('code.qr')} />
        <Txt selectable testID="access-code" look="figure" className="tracking-widest">
          {issued.code}
        </Txt>
        <Txt
          selectable
          testID="access-link"
          look="small"
          tone="muted"
          className="w-full text-center">
          {values.link}
        </Txt>
      </Card>
      <Txt tone="muted">{t('code.validity', values)}</Txt>
    </Sheet>
  );
}

import {formatDateTime, MINUTE_MS, purgeTime} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {Card, SectionTitle} from '../../components/Card';
import {showSuccess} from '../../components/notices';
import {Page, Screen} from '../../components/Screen';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {useNow} from '../../hooks/useNow';
import {useLanguage, useText} from '../../i18n/useText';
import {
  cancelBusinessDeletion,
  exportBusiness,
  requestBusinessDeletion,
} from '../../services/privacy';
import {ActionButton} from './components/ActionButton';
import {Facts} from './components/Facts';
import {PasswordSheet} from './components/PasswordSheet';

function ExportButton({label}: {label: string}) {
  const {loop} = useDevice();
  const language = useLanguage();
  const download = () => loop.sync().then(() => exportBusiness(language));
  return <ActionButton kind="tinted" icon="download-outline" label={label} onPress={download} />;
}

export default function BusinessDataScreen() {
  const t = useText();
  const {loop} = useDevice();
  const {business, outlet} = useTill();
  const [confirming, setConfirming] = useState(false);
  const now = useNow(MINUTE_MS);
  const {name, deletionRequestedAt} = business;
  const pending = deletionRequestedAt !== null;
  const when = formatDateTime(
    purgeTime(deletionRequestedAt ?? now),
    outlet.timeZone,
    useLanguage(),
  );

  async function cancel() {
    await cancelBusinessDeletion();
    await loop.sync();
    showSuccess(t('privacy.cancelled'));
  }

  return (
    <Screen back title={t('view.BusinessData')}>
      <Page>
        <SectionTitle title={t('privacy.exportTitle')} />
        <Card>
          <Txt tone="muted">{t('privacy.exportBody')}</Txt>
          <ExportButton label={t('privacy.export')} />
        </Card>
        <SectionTitle title={t(pending ? 'privacy.pendingTitle' : 'privacy.deleteTitle')} />
        {pending && <ActionButton icon="undo" label={t('privacy.cancel')} onPress={cancel} />}
        <Facts
          facts={[
            {
              icon: 'calendar-clock-outline',
              accent: 'warning',
              title: t(pending ? 'privacy.graceLeftTitle' : 'privacy.graceTitle'),
              body: t('privacy.graceBody'),
            },
            {
              icon: 'delete-forever-outline',
              accent: 'danger',
              title: t('privacy.purgeTitle', {when}),
              body: t('privacy.purgeBody'),
            },
            {
              icon: 'tablet-cellphone',
              accent: 'neutral',
              title: t('privacy.afterTitle'),
              body: t('privacy.afterBody'),
            },
          ]}
        />
        {!pending && (
          <Button kind="danger" label={t('privacy.delete')} onPress={() => setConfirming(true)} />
        )}
      </Page>
      {confirming && (
        <PasswordSheet
          title={t('privacy.confirmTitle', {name})}
          confirmLabel={t('privacy.confirm')}
          onConfirm={password => requestBusinessDeletion(password).then(loop.sync)}
          onClose={() => setConfirming(false)}>
          <Txt>{t('privacy.confirmBody', {when})}</Txt>
          <ExportButton label={t('privacy.exportFirst')} />
        </PasswordSheet>
      )}
    </Screen>
  );
}

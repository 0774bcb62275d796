import {QRIS_ACCOUNT_ID, type AcquirerChoice} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {Badge, Banner, Card, RowCard, SectionTitle} from '../../components/Card';
import {showFailure} from '../../components/notices';
import {Page, Screen} from '../../components/Screen';
import {ConfirmSheet} from '../../components/Sheet';
import {Empty, Fetched} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {useRecord} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import {useAcquirersQuery, useDisconnectAcquirerMutation} from '../../services/payments';
import {CredentialsSheet} from './components/CredentialsSheet';

function Acquirers({acquirers}: {acquirers: AcquirerChoice[]}) {
  const t = useText();
  const {loop} = useDevice();
  const account = useRecord('qrisAccount', QRIS_ACCOUNT_ID);
  const [disconnect] = useDisconnectAcquirerMutation();
  const [editing, setEditing] = useState<AcquirerChoice>();
  const [leaving, setLeaving] = useState(false);
  const notifyUrl = acquirers.find(({id}) => id === account?.acquirerId)?.notifyUrl;

  async function leave() {
    setLeaving(false);
    await disconnect().unwrap().then(loop.sync, showFailure);
  }

  if (acquirers.length === 0 && !account)
    return <Empty icon="bank-off-outline" message={t('qris.noAcquirers')} />;
  return (
    <Page>
      <Txt tone="muted">{t('qris.dynamicIntro')}</Txt>
      {account && (
        <Card>
          <Badge accent="success" label={t('qris.inUse')} />
          <Txt look="title">{account.acquirerName}</Txt>
          {notifyUrl ? (
            <>
              <Txt look="small" tone="muted">
                {t('qris.notifyHint')}
              </Txt>
              <Txt selectable>{notifyUrl}</Txt>
            </>
          ) : null}
          <Button
            kind="quietDanger"
            label={t('qris.disconnect')}
            onPress={() => setLeaving(true)}
          />
        </Card>
      )}
      <SectionTitle title={t('qris.acquirers')} />
      {acquirers.map(acquirer => (
        <RowCard
          key={acquirer.id}
          icon="bank-outline"
          title={acquirer.name}
          subtitle={t(acquirer.id === account?.acquirerId ? 'qris.replaceKeys' : 'qris.enterKeys')}
          onPress={() => setEditing(acquirer)}
        />
      ))}
      {editing && <CredentialsSheet acquirer={editing} onClose={() => setEditing(undefined)} />}
      {leaving && (
        <ConfirmSheet
          title={t('qris.disconnect')}
          message={t('qris.disconnectBody')}
          confirmLabel={t('qris.disconnect')}
          onConfirm={leave}
          onClose={() => setLeaving(false)}
        />
      )}
    </Page>
  );
}

export default function DynamicQrisScreen() {
  const t = useText();
  const {demo} = useTill().business;
  const query = useAcquirersQuery(undefined, {skip: demo});
  return (
    <Screen back title={t('tender.qris_dynamic')}>
      {demo ? (
        <Page>
          <Banner accent="brand" message={t('qris.standIn')} />
        </Page>
      ) : (
        <Fetched query={query}>{({acquirers}) => <Acquirers acquirers={acquirers} />}</Fetched>
      )}
    </Screen>
  );
}

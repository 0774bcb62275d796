import {
  formatDay,
  formatPhone,
  groupThousands,
  referenceOf,
  type CustomerSummary,
  type ErasureRequest,
} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Banner, Card, FigureRow} from '../../../components/Card';
import {showFailure} from '../../../components/notices';
import {ConfirmSheet, Sheet} from '../../../components/Sheet';
import {Fetched} from '../../../components/States';
import {Toggle} from '../../../components/Toggle';
import {Txt} from '../../../components/Txt';
import {useLanguage, useText} from '../../../i18n/useText';
import {
  dismissRequest,
  eraseCustomer,
  fetchCustomerCopy,
  useCustomerSummaryQuery,
} from '../../../services/privacy';
import {saveCsv} from '../../../utils/saveCsv';
import {ActionButton} from './ActionButton';

function Held({summary}: {summary: CustomerSummary}) {
  const t = useText();
  const language = useLanguage();
  const {member, names, purchases, lastPurchaseOn, orders, openOrders} = summary;
  if (!member && orders === 0) return <Banner accent="brand" message={t('privacy.nothingHeld')} />;
  const rows = [
    [t('privacy.member'), member?.name],
    [t('privacy.points'), member && groupThousands(member.points)],
    [t('privacy.names'), names.slice(0, 3).join(', ')],
    [t('privacy.purchases'), groupThousands(purchases)],
    [t('privacy.lastPurchase'), lastPurchaseOn && formatDay(lastPurchaseOn, language)],
  ] as const;
  return (
    <>
      <Card>
        {rows.map(([label, value]) =>
          value ? <FigureRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
      {openOrders > 0 && <Banner accent="warning" message={t('privacy.openOrders')} />}
    </>
  );
}

interface Props {
  request: ErasureRequest;
  onErased: () => void;
  onClose: () => void;
}

/** Shows what is held under the number. Nothing is handed out or erased until staff vouch for the asker. */
export function ReviewSheet({request: {id, name, phone, address}, onErased, onClose}: Props) {
  const t = useText();
  const language = useLanguage();
  const summary = useCustomerSummaryQuery(id);
  const [verified, setVerified] = useState(false);
  const [dismissing, setDismissing] = useState(false);
  const reference = referenceOf(id);

  const saveCopy = async () =>
    saveCsv(`data-${reference}.csv`, (await fetchCustomerCopy(id, language)).rows, language);
  const footer = (
    <>
      <Button
        kind="outline"
        className="flex-1"
        label={t('privacy.dismiss')}
        onPress={() => setDismissing(true)}
      />
      <ActionButton
        kind="danger"
        className="flex-[2]"
        label={t('privacy.erase')}
        disabled={!verified}
        onPress={() => eraseCustomer(id).then(onErased)}
      />
    </>
  );

  return (
    <Sheet
      title={formatPhone(phone)}
      subtitle={[name, address, reference].filter(Boolean).join(' · ')}
      icon="account-search-outline"
      onClose={onClose}
      footer={footer}>
      <Fetched query={summary}>{held => <Held summary={held} />}</Fetched>
      <Toggle
        label={t('privacy.verified')}
        hint={t('privacy.verifiedHint')}
        value={verified}
        onChange={setVerified}
      />
      <ActionButton
        kind="tinted"
        icon="download-outline"
        label={t('privacy.copy')}
        disabled={!verified}
        onPress={saveCopy}
      />
      <Txt look="small" tone="muted">
        {t('privacy.eraseBody')}
      </Txt>
      {dismissing && (
        <ConfirmSheet
          title={t('privacy.dismissTitle')}
          message={t('privacy.dismissBody')}
          confirmLabel={t('privacy.dismiss')}
          onConfirm={() => dismissRequest(id).then(onClose, showFailure)}
          onClose={() => setDismissing(false)}
        />
      )}
    </Sheet>
  );
}

import {
  changedFields,
  formatRupiah,
  groupThousands,
  LOYALTY_ID,
  loyaltyFields,
  type LoyaltySettings,
} from '@pos/core';
import {useState} from 'react';
import * as z from 'zod';
import {Button} from '../../../components/Button';
import {Card, FigureRow} from '../../../components/Card';
import {TextField} from '../../../components/Fields';
import {Page} from '../../../components/Screen';
import {FormSheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useRecord} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';

const schema = z.object({
  earnPer: typedMoney(loyaltyFields.shape.earnPer),
  redeemValue: typedMoney(loyaltyFields.shape.redeemValue),
});

const POINTS_OFF: LoyaltySettings = {id: LOYALTY_ID, earnPer: 0, redeemValue: 0};

function RatesForm({rates, onClose}: {rates: LoyaltySettings; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const [id] = useState(newId);
  const {control, formState, handleSubmit} = useTypedForm(schema, {
    earnPer: groupThousands(rates.earnPer),
    redeemValue: groupThousands(rates.redeemValue),
  });
  const save = handleSubmit(async values => {
    const data = {id: LOYALTY_ID, changes: changedFields(rates, values)};
    if (await submit([{id, kind: 'loyalty.save', data}])) onClose();
  });
  return (
    <FormSheet
      icon="star-outline"
      title={t('offers.editRates')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField
        control={control}
        name="earnPer"
        money
        selectTextOnFocus
        label={t('offers.earnPer')}
        hint={t('offers.earnPerHint')}
      />
      <TextField
        control={control}
        name="redeemValue"
        money
        selectTextOnFocus
        label={t('offers.redeemValue')}
        hint={t('offers.redeemValueHint')}
      />
    </FormSheet>
  );
}

export function LoyaltyRates() {
  const t = useText();
  const rates = useRecord('loyalty', LOYALTY_ID) ?? POINTS_OFF;
  const [editing, setEditing] = useState(false);
  const shown = (rupiah: number) =>
    rupiah > 0 ? formatRupiah(rupiah) : t('offers.state.withdrawn');
  return (
    <Page>
      <Card>
        <Txt tone="muted">{t('offers.pointsIntro')}</Txt>
        <FigureRow label={t('offers.earnPer')} value={shown(rates.earnPer)} />
        <FigureRow label={t('offers.redeemValue')} value={shown(rates.redeemValue)} />
        <Button label={t('offers.editRates')} onPress={() => setEditing(true)} />
      </Card>
      {editing && <RatesForm rates={rates} onClose={() => setEditing(false)} />}
    </Page>
  );
}

import {
  addDays,
  changedFields,
  groupThousands,
  promotionFields,
  sortedByName,
  type Promotion,
} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import * as z from 'zod';
import {ChecksField, DayField, TextField, ToggleField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/DeviceContext';
import {useRecords} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {orBlank, typedMoney, useTypedForm} from '../../../hooks/useTypedForm';
import {translate, useText} from '../../../i18n/useText';
import {newId} from '../../../utils/newId';
import {rateAsTyped, typedRate, wholeRate} from '../formFields';
import {RateFields} from './RateFields';

const DEFAULT_DAYS = 30;

const schema = promotionFields
  .omit({kind: true, value: true, hidden: true})
  .extend({
    rate: typedRate,
    minSpend: orBlank(typedMoney(promotionFields.shape.minSpend)),
    running: z.boolean(),
  })
  .refine(({startsOn, endsOn}) => startsOn <= endsOn, {
    path: ['endsOn'],
    error: () => translate('error.ends_before_start'),
  });

export function PromotionForm({promotion, onClose}: {promotion?: Promotion; onClose: () => void}) {
  const t = useText();
  const submit = useSubmit();
  const {store} = useDevice();
  const outlets = sortedByName(useRecords('outlet'));
  const [id] = useState(newId);
  const {control, formState, handleSubmit} = useTypedForm(schema, {
    name: promotion?.name ?? '',
    rate: rateAsTyped(promotion),
    minSpend: promotion?.minSpend ? groupThousands(promotion.minSpend) : '',
    startsOn: promotion?.startsOn ?? store.today(),
    endsOn: promotion?.endsOn ?? addDays(store.today(), DEFAULT_DAYS),
    outletIds: promotion?.outletIds ?? [],
    needsVoucher: promotion?.needsVoucher ?? false,
    running: !promotion?.hidden,
  });

  const save = handleSubmit(async ({rate, minSpend, running, ...rest}) => {
    const changed = changedFields(promotion, {
      ...rest,
      ...rate,
      minSpend: minSpend ?? 0,
      hidden: !running,
    });
    const data = {id: promotion?.id ?? id, changes: wholeRate(changed, rate)};
    if (await submit([{id, kind: 'promotion.save', data}])) onClose();
  });

  return (
    <FormSheet
      icon="ticket-percent-outline"
      title={t(promotion ? 'offers.editPromotion' : 'offers.addPromotion')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} />
      <RateFields control={control} />
      <TextField
        control={control}
        name="minSpend"
        money
        label={t('offers.minSpend')}
        placeholder="0"
      />
      <View className="flex-row gap-3">
        <DayField
          control={control}
          name="startsOn"
          className="flex-1"
          label={t('offers.firstDay')}
        />
        <DayField control={control} name="endsOn" className="flex-1" label={t('offers.lastDay')} />
      </View>
      {outlets.length > 1 && (
        <ChecksField
          control={control}
          name="outletIds"
          label={t('offers.outlets')}
          hint={t('offers.outletsHint')}
          options={outlets.map(outlet => ({value: outlet.id, label: outlet.name}))}
        />
      )}
      {!promotion?.needsVoucher && (
        <ToggleField
          control={control}
          name="needsVoucher"
          label={t('offers.needsVoucher')}
          hint={t('offers.needsVoucherHint')}
        />
      )}
      {promotion && (
        <ToggleField
          control={control}
          name="running"
          label={t('offers.active')}
          hint={t('offers.activeHint')}
        />
      )}
    </FormSheet>
  );
}

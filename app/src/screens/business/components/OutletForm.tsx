import {
  changedFields,
  formatPercent,
  formatRupiah,
  newOutletIntents,
  OUTLET_DEFAULTS,
  outletFields,
  sortedByName,
  TIME_ZONES,
  type Intent,
  type Outlet,
} from '@pos/core';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {SegmentedField, SelectField, TextField, ToggleField} from '../../../components/Fields';
import {Labelled} from '../../../components/Input';
import {FormSheet} from '../../../components/Sheet';
import {useDevice} from '../../../context/DeviceContext';
import {useTill} from '../../../context/TillContext';
import {useRecords} from '../../../hooks/useRecords';
import {useSubmit} from '../../../hooks/useSubmit';
import {orBlank, typedPercent, useTypedForm} from '../../../hooks/useTypedForm';
import {useLanguage, useText} from '../../../i18n/useText';
import {SelectBox} from '../../../platform/SelectBox';
import {newId} from '../../../utils/newId';
import {clockTime} from '../wording';

const schema = outletFields.extend({taxBps: orBlank(typedPercent).transform(bps => bps ?? 0)});
const WHOLE_HOURS = Array.from({length: 24}, (_, hour) => hour * 60);

const asTyped = (outlet: Omit<Outlet, 'id'>) => ({
  ...outlet,
  taxBps: outlet.taxBps === 0 ? '' : formatPercent(outlet.taxBps).replace('%', ''),
});

export function OutletForm({outlet, onClose}: {outlet?: Outlet; onClose: () => void}) {
  const t = useText();
  const language = useLanguage();
  const {store} = useDevice();
  const here = useTill().outlet;
  const outlets = sortedByName(useRecords('outlet'));
  const submit = useSubmit();
  const [id] = useState(newId);
  const [modelId, setModelId] = useState('');
  const blank = {...OUTLET_DEFAULTS, name: '', timeZone: here.timeZone};
  const {control, handleSubmit, getValues, reset, formState} = useTypedForm(
    schema,
    asTyped(outlet ?? blank),
  );

  function startFrom(chosenId: string) {
    const {name, address} = getValues();
    const model = store.get('outlet', chosenId) ?? blank;
    setModelId(chosenId);
    reset({...asTyped(model), name, address, active: true}, {keepDefaultValues: true});
  }

  // A new outlet is several operations. Their ids are kept, so a double tap repeats the same ones.
  const ids = useRef([id]);
  const idAt = (index: number) => (ids.current[index] ??= newId());
  const save = handleSubmit(async fields => {
    const intents: Intent[] = outlet
      ? [{id, kind: 'outlet.save', data: {id: outlet.id, changes: changedFields(outlet, fields)}}]
      : newOutletIntents({fields, language, modelId, products: store.list('product'), idAt});
    if (await submit(intents)) onClose();
  });

  return (
    <FormSheet
      icon="store-outline"
      title={t(outlet ? 'outlet.edit' : 'outlet.add')}
      formState={formState}
      onSave={save}
      onClose={onClose}>
      <TextField control={control} name="name" label={t('founding.outletName')} />
      <TextField control={control} name="address" label={t('outlet.address')} multiline />
      {!outlet && (
        <Labelled label={t('outlet.startFrom')} hint={t('outlet.startFromHint')}>
          <SelectBox
            label={t('outlet.startFrom')}
            options={[
              {value: '', label: t('outlet.fromScratch')},
              ...outlets.map(other => ({value: other.id, label: other.name})),
            ]}
            value={modelId}
            onChange={startFrom}
          />
        </Labelled>
      )}
      <SegmentedField
        control={control}
        name="timeZone"
        label={t('outlet.timeZone')}
        options={TIME_ZONES.map(zone => ({value: zone, label: zone}))}
      />
      <SelectField
        control={control}
        name="dayCutoffMinutes"
        label={t('outlet.cutoff')}
        hint={t('outlet.cutoffHint')}
        options={[...new Set([...WHOLE_HOURS, outlet?.dayCutoffMinutes ?? 0])].map(minutes => ({
          value: minutes,
          label: clockTime(minutes),
        }))}
      />
      <View className="flex-row gap-3">
        <TextField
          control={control}
          name="taxBps"
          label={t('outlet.taxRate')}
          inputMode="decimal"
          placeholder="0"
          className="flex-1"
        />
        <TextField
          control={control}
          name="taxLabel"
          label={t('outlet.taxLabel')}
          placeholder="PB1"
          className="flex-1"
        />
      </View>
      <SegmentedField
        control={control}
        name="cashRounding"
        label={t('outlet.rounding')}
        hint={t('outlet.roundingHint')}
        options={[...outletFields.shape.cashRounding.values].map(step => ({
          value: step,
          label: step === 0 ? t('common.none') : formatRupiah(step),
        }))}
      />
      <TextField control={control} name="receiptFooter" label={t('outlet.footer')} multiline />
      {outlet && (
        <ToggleField
          control={control}
          name="active"
          label={t('outlet.open')}
          hint={t('outlet.openHint')}
        />
      )}
    </FormSheet>
  );
}

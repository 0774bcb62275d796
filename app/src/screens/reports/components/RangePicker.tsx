import {RANGE_PRESETS, reportDay, type DayRange, type RangePreset} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import * as z from 'zod';
import {IconButton} from '../../../components/Button';
import {Chips} from '../../../components/Chips';
import {DayField} from '../../../components/Fields';
import {FormSheet} from '../../../components/Sheet';
import {useTypedForm} from '../../../hooks/useTypedForm';
import {translate, useText} from '../../../i18n/useText';

type Choice = RangePreset | 'custom';

interface RangePickerProps {
  preset: Choice;
  range: DayRange;
  onChange: (preset: Choice, custom: DayRange) => void;
}

const rangeSchema = z
  .object({from: reportDay, to: reportDay})
  .refine(({from, to}) => from <= to, {path: ['to'], error: () => translate('reports.reversed')});

function CustomRange({
  range,
  onChange,
  onClose,
}: Omit<RangePickerProps, 'preset'> & {onClose(): void}) {
  const t = useText();
  const {control, handleSubmit} = useTypedForm(rangeSchema, range);
  return (
    <FormSheet
      title={t('reports.range')}
      icon="calendar-range"
      formState={{isDirty: false, isSubmitting: false}}
      saveLabel={t('reports.show')}
      onClose={onClose}
      onSave={handleSubmit(days => {
        onChange('custom', days);
        onClose();
      })}>
      <DayField control={control} name="from" label={t('reports.from')} />
      <DayField control={control} name="to" label={t('reports.to')} />
    </FormSheet>
  );
}

export function RangePicker({preset, range, onChange}: RangePickerProps) {
  const t = useText();
  const [choosing, setChoosing] = useState(false);
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="calendar-range"
        label={t('range.custom')}
        tone={preset === 'custom' ? 'white' : 'chipInk'}
        className={preset === 'custom' ? 'bg-brand' : 'bg-chip'}
        onPress={() => setChoosing(true)}
      />
      <View className="flex-1">
        <Chips<Choice>
          label={t('reports.range')}
          options={RANGE_PRESETS.map(value => ({value, label: t(`range.${value}`)}))}
          value={preset}
          onChange={next => onChange(next, range)}
        />
      </View>
      {choosing && (
        <CustomRange range={range} onChange={onChange} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

import {DIMENSIONS, type ReportType} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chips';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {PickerButton} from './PickerButton';

const GROUPS = [
  ['reports.salesGroup', [...DIMENSIONS, 'variant', 'hour']],
  ['reports.tillGroup', ['transaction', 'shift', 'void-refund', 'cash']],
  ['reports.moneyGroup', ['tax', 'discount', 'fee', 'commission', 'points']],
  ['reports.stockGroup', ['stock-movement', 'stock-value', 'purchase']],
] as const;

interface ReportPickerProps {
  value: ReportType;
  onChange: (type: ReportType) => void;
}

export function ReportPicker({value, onChange}: ReportPickerProps) {
  const t = useText();
  const [open, setOpen] = useState(false);
  const choose = (type: ReportType) => {
    setOpen(false);
    onChange(type);
  };
  return (
    <>
      <PickerButton
        label={t('reports.report')}
        value={t(`report.${value}`)}
        icon="chart-box-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('reports.choose')} icon="chart-box-outline" onClose={() => setOpen(false)}>
          {GROUPS.map(([title, types]) => (
            <View key={title} className="gap-2">
              <Txt look="caption" tone="brandInk">
                {t(title)}
              </Txt>
              <View role="radiogroup" aria-label={t(title)} className="flex-row flex-wrap gap-2">
                {types.map(type => (
                  <Chip
                    key={type}
                    label={t(`report.${type}`)}
                    selected={type === value}
                    onPress={() => choose(type)}
                  />
                ))}
              </View>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

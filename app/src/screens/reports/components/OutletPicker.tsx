import {sortedByName, worksAt} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chips';
import {Sheet} from '../../../components/Sheet';
import {useTill} from '../../../context/TillContext';
import {useRecords} from '../../../hooks/useRecords';
import {useText} from '../../../i18n/useText';
import {PickerButton} from './PickerButton';

/** The outlets whose figures the person may see, closed ones included. */
export function useReportOutlets() {
  const {staff} = useTill();
  return sortedByName(useRecords('outlet').filter(outlet => worksAt(staff, outlet.id)));
}

interface OutletPickerProps {
  /** Empty means all. */
  value: string[];
  onChange: (outletIds: string[]) => void;
}

export function OutletPicker({value, onChange}: OutletPickerProps) {
  const t = useText();
  const outlets = useReportOutlets();
  const [open, setOpen] = useState(false);
  if (outlets.length < 2) return null;

  const only = value.length === 1 ? outlets.find(({id}) => id === value[0]) : undefined;
  const several = value.length > 0 ? t('reports.someOutlets', {count: value.length}) : undefined;
  const toggle = (id: string) =>
    onChange(value.includes(id) ? value.filter(other => other !== id) : [...value, id]);
  const close = () => setOpen(false);
  return (
    <>
      <PickerButton
        label={t('reports.outlets')}
        value={only?.name ?? several ?? t('reports.allOutlets')}
        icon="storefront-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('reports.outlets')}
          icon="storefront-outline"
          onClose={close}
          footer={<Button className="flex-1" label={t('common.done')} onPress={close} />}>
          <View role="group" aria-label={t('reports.outlets')} className="flex-row flex-wrap gap-2">
            <Chip
              role="checkbox"
              label={t('reports.allOutlets')}
              selected={value.length === 0}
              onPress={() => onChange([])}
            />
            {outlets.map(({id, name}) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                selected={value.includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

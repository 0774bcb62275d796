import {PAPER_COLUMNS, testSlip} from '@pos/core';
import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Card, RowCard} from '../../../components/Card';
import {Segmented} from '../../../components/Chips';
import {Labelled} from '../../../components/Input';
import {showFailure} from '../../../components/notices';
import {Toggle} from '../../../components/Toggle';
import {useTill} from '../../../context/TillContext';
import {useAppDispatch, useAppSelector} from '../../../features/hooks';
import {printerSettingsChanged, type PrinterSettings} from '../../../features/printing';
import {usePress} from '../../../hooks/usePress';
import {sendSlip} from '../../../hooks/usePrint';
import {useText} from '../../../i18n/useText';
import {bluetoothPrinters} from '../../../platform/bluetooth';
import {PrinterPicker} from './PrinterPicker';
import {PrintQueue} from './PrintQueue';

/** This device's print queue and printer settings. */
export function PrinterSetup() {
  const t = useText();
  const dispatch = useAppDispatch();
  const context = usePress().contextFor(useTill().outlet.id);
  const settings = useAppSelector(state => state.printing);
  const [picking, setPicking] = useState(false);
  const [testing, setTesting] = useState(false);
  const change = (changes: Partial<PrinterSettings>) => dispatch(printerSettingsChanged(changes));
  const toggle = (name: 'autoPrint' | 'kitchenSlips' | 'opensDrawer') => (
    <Toggle
      label={t(`print.${name}`)}
      hint={t(`print.${name}Hint`)}
      value={settings[name]}
      onChange={value => change({[name]: value})}
    />
  );

  async function printTest() {
    setTesting(true);
    await sendSlip('test', testSlip(context)).catch(showFailure);
    setTesting(false);
  }

  return (
    <>
      <PrintQueue />
      {bluetoothPrinters ? (
        <RowCard
          icon="bluetooth"
          accent={settings.printer ? 'success' : 'danger'}
          title={settings.printer?.name ?? t('print.choose')}
          subtitle={settings.printer?.address}
          onPress={() => setPicking(true)}
        />
      ) : (
        <RowCard
          icon="printer-outline"
          title={t('print.system')}
          subtitle={t('print.systemHint')}
        />
      )}
      <Card>
        <Labelled label={t('print.paper')} hint={t('print.paperHint')}>
          <Segmented
            label={t('print.paper')}
            value={settings.columns}
            onChange={columns => change({columns})}
            options={PAPER_COLUMNS.map(value => ({value, label: t(`print.paper.${value}`)}))}
          />
        </Labelled>
        {toggle('autoPrint')}
        {toggle('kitchenSlips')}
        {bluetoothPrinters && toggle('opensDrawer')}
      </Card>
      <Button kind="outline" label={t('print.test')} busy={testing} onPress={printTest} />
      {picking && bluetoothPrinters && (
        <PrinterPicker
          printers={bluetoothPrinters}
          chosen={settings.printer}
          onChoose={printer => change({printer})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

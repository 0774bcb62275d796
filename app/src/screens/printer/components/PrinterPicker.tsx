import {useEffect, useState} from 'react';
import {Button} from '../../../components/Button';
import {RowCard} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Empty, Fetched} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import type {BluetoothPrinters, Printer} from '../../../platform/bluetooth';

interface PrinterPickerProps {
  printers: BluetoothPrinters;
  chosen: Printer | null;
  onChoose: (printer: Printer) => void;
  onClose: () => void;
}

/** Lists paired devices only: discovering others would need the location permission. */
export function PrinterPicker({printers, chosen, onChoose, onClose}: PrinterPickerProps) {
  const t = useText();
  const [looks, setLooks] = useState(0);
  const [found, setFound] = useState<{currentData?: Printer[]; error?: unknown}>({});
  useEffect(() => {
    printers.paired().then(
      currentData => setFound({currentData}),
      (error: unknown) => setFound({error}),
    );
  }, [printers, looks]);
  const refetch = () => setLooks(looks + 1);
  const footer = (
    <Button icon="refresh" className="flex-1" label={t('print.lookAgain')} onPress={refetch} />
  );
  return (
    <Sheet title={t('print.choose')} icon="bluetooth" footer={footer} onClose={onClose}>
      <Txt tone="muted">{t('print.pairFirst')}</Txt>
      <Fetched query={{...found, refetch}}>
        {paired =>
          paired.length === 0 ? (
            <Empty icon="bluetooth" message={t('print.nonePaired')} />
          ) : (
            paired.map(printer => (
              <RowCard
                key={printer.address}
                icon="printer-outline"
                title={printer.name}
                subtitle={printer.address}
                onPress={() => {
                  onChoose(printer);
                  onClose();
                }}>
                {printer.address === chosen?.address ? (
                  <Icon name="check" tone="successInk" />
                ) : null}
              </RowCard>
            ))
          )
        }
      </Fetched>
    </Sheet>
  );
}

import {useState} from 'react';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {useAppSelector} from '../../../features/hooks';
import {useWaitingPrints} from '../../../hooks/usePrint';
import {useText} from '../../../i18n/useText';
import {bluetoothPrinters} from '../../../platform/bluetooth';
import {PrinterSheet} from './PrinterSheet';

/** Green when receipts will print, and red while no printer is chosen or a print has failed. */
export function PrinterButton() {
  const t = useText();
  const [open, setOpen] = useState(false);
  const chosen = useAppSelector(state => state.printing.printer !== null);
  const failed = useWaitingPrints().length > 0;
  const ready = (chosen || !bluetoothPrinters) && !failed;
  return (
    <>
      <Tappable
        aria-label={t(ready ? 'view.Printer' : 'print.notReady')}
        onPress={() => setOpen(true)}
        className={`min-h-[52px] w-[60px] items-center justify-center rounded-2xl ${ready ? 'bg-success/10' : 'bg-danger/10'}`}>
        <Icon
          name={ready ? 'printer-outline' : 'printer-alert'}
          size={26}
          tone={ready ? 'successInk' : 'dangerInk'}
        />
      </Tappable>
      {open && <PrinterSheet onClose={() => setOpen(false)} />}
    </>
  );
}

import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Banner} from '../../../components/Card';
import {useWaitingPrints} from '../../../hooks/usePrint';
import {useText} from '../../../i18n/useText';
import {PrinterSheet} from './PrinterSheet';

/** Shows only while a print has failed, and leads to the queue. */
export function PrintsWaiting() {
  const t = useText();
  const [open, setOpen] = useState(false);
  const count = useWaitingPrints().length;
  return (
    <>
      {count > 0 && (
        <Banner accent="warning" message={t('print.waiting', {count})}>
          <Button kind="quiet" label={t('print.showQueue')} onPress={() => setOpen(true)} />
        </Banner>
      )}
      {open && <PrinterSheet onClose={() => setOpen(false)} />}
    </>
  );
}

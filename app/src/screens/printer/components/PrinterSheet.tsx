import {lazy, Suspense} from 'react';
import {Sheet} from '../../../components/Sheet';
import {Loading} from '../../../components/States';
import {useText} from '../../../i18n/useText';

const PrinterSetup = lazy(async () => ({default: (await import('./PrinterSetup')).PrinterSetup}));

export function PrinterSheet({onClose}: {onClose: () => void}) {
  const t = useText();
  return (
    <Sheet title={t('view.Printer')} icon="printer-outline" onClose={onClose}>
      <Suspense fallback={<Loading />}>
        <PrinterSetup />
      </Suspense>
    </Sheet>
  );
}

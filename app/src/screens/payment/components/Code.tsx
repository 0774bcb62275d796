import {lazy, Suspense} from 'react';
import {Loading} from '../../../components/States';

// The encoder is too heavy for the till's first load.
const QrCode = lazy(async () => ({default: (await import('../../../components/QrCode')).QrCode}));

export function Code({payload, label}: {payload: string; label: string}) {
  return (
    <Suspense fallback={<Loading />}>
      <QrCode value={payload} label={label} />
    </Suspense>
  );
}

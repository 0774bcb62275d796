import {useIsFocused} from '@react-navigation/native';
import {Suspense, useEffect, useState, type ReactNode} from 'react';
import {Freeze} from 'react-freeze';
import {Splash} from '../components/Splash';

// Time for a view to learn that it lost focus, and stop listening for keys and scans.
const SETTLE_MS = 300;

/** Waits for a view's code, and stops redrawing the view while another is on show. */
export function ViewFrame({children}: {children: ReactNode}) {
  const focused = useIsFocused();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (focused) return setSettled(false);
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [focused]);
  return (
    <Freeze freeze={settled && !focused}>
      <Suspense fallback={<Splash />}>{children}</Suspense>
    </Freeze>
  );
}

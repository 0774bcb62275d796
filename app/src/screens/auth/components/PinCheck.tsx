import {useEffect, useState} from 'react';
import {useText} from '../../../i18n/useText';
import type {PinVerdict} from '../../../utils/pinLock';
import {PinPad} from './PinPad';

interface PinCheckProps {
  check: (pin: string) => Promise<PinVerdict>;
  onRight?: () => void;
  /** The PIN is gone, and only the password will do. */
  onNone: () => void;
}

const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Asks for a PIN, and counts down the delay that follows too many misses. */
export function PinCheck({check, onRight, onNone}: PinCheckProps) {
  const t = useText();
  const [blockedUntil, setBlockedUntil] = useState(0);
  const [missed, setMissed] = useState(false);
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((blockedUntil - now) / 1000);
  const blocked = seconds > 0;
  useEffect(() => {
    if (!blocked) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [blocked]);

  async function enter(pin: string) {
    setMissed(false);
    const verdict = await check(pin);
    if ('blockedUntil' in verdict) {
      setNow(Date.now());
      setBlockedUntil(verdict.blockedUntil);
      setMissed(verdict.blockedUntil === 0);
    } else if (verdict.outcome === 'right') onRight?.();
    else onNone();
  }

  let problem = missed ? t('pin.wrong') : undefined;
  if (blocked) problem = t('pin.blocked', {wait: minutesAndSeconds(seconds)});
  return <PinPad onEntered={enter} problem={problem} disabled={blocked} />;
}

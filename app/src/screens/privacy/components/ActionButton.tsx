import {useState} from 'react';
import {Button, type ButtonProps} from '../../../components/Button';
import {showFailure} from '../../../components/notices';

/** A button that is busy while its request runs, and says why if it fails. */
export function ActionButton({
  onPress,
  ...button
}: Omit<ButtonProps, 'onPress' | 'busy'> & {onPress: () => Promise<unknown>}) {
  const [busy, setBusy] = useState(false);
  const run = async () => {
    setBusy(true);
    await onPress().catch(showFailure);
    setBusy(false);
  };
  return <Button {...button} busy={busy} onPress={run} />;
}

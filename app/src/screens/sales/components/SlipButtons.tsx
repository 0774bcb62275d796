import {slipText, type Slip} from '@pos/core';
import {Button} from '../../../components/Button';
import {useText} from '../../../i18n/useText';
import {share} from '../../../utils/share';

interface SlipButtonsProps {
  /** What is shared. */
  slip: Slip;
  reprint?: boolean;
  onPrint: () => void;
}

/** The footer of a sheet that shows a slip. */
export function SlipButtons({slip, reprint, onPrint}: SlipButtonsProps) {
  const t = useText();
  return (
    <>
      <Button
        kind="outline"
        icon="share-variant-outline"
        className="flex-1"
        label={t('common.share')}
        onPress={() => share(slipText(slip))}
      />
      <Button
        icon="printer-outline"
        className="flex-1"
        label={t(reprint ? 'print.reprint' : 'print.print')}
        onPress={onPrint}
      />
    </>
  );
}

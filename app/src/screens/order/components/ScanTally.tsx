import {formatQuantity, formatRupiah, lineTitle} from '@pos/core';
import {FigureRow} from '../../../components/Card';
import {useCart} from '../../../hooks/useCart';
import {useText} from '../../../i18n/useText';

const SHOWN_LINES = 3;

/** The end of the cart, shown under the camera that covers it. */
export function ScanTally() {
  const t = useText();
  const {lines, priced} = useCart();
  return (
    <>
      {lines.slice(-SHOWN_LINES).map(line => (
        <FigureRow
          key={line.id}
          label={lineTitle(line)}
          value={`× ${formatQuantity(line.qtyMilli)}`}
        />
      ))}
      <FigureRow strong label={t('money.total')} value={formatRupiah(priced.total)} />
    </>
  );
}

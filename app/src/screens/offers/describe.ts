import {formatPercent, formatRupiah, type Rate} from '@pos/core';
import {translate} from '../../i18n/useText';

export const describeRate = ({kind, value}: Rate) =>
  kind === 'pct' ? formatPercent(value) : formatRupiah(value);

export const describeOffer = (offer: Rate & {minSpend: number}) =>
  translate(offer.minSpend > 0 ? 'offers.offFrom' : 'offers.off', {
    rate: describeRate(offer),
    minSpend: formatRupiah(offer.minSpend),
  });

import {formatRupiah} from '@pos/core';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useText} from '../../../i18n/useText';
import {itemCount, useOrderName, useShortages} from '../orderFacts';
import type {OrderParts} from './parts';
import {PayButtons} from './PayButtons';

/** Floats over the products on a phone. */
export function PayBar({cart, flow, onReview}: OrderParts & {onReview: () => void}) {
  const t = useText();
  const name = useOrderName(cart.orderId, cart.tableIds, cart.terms.memberId);
  const short = useShortages(cart.lines).size > 0;
  const total = formatRupiah(cart.priced.total);
  return (
    <View className="rounded-[28px] border border-line bg-card px-3 py-1 shadow-lg">
      <Tappable onPress={onReview} className="min-h-14 flex-row items-center gap-2 px-2">
        <Icon name="chevron-up" tone="brandInk" />
        <View className="flex-1">
          <Txt look="strong" numberOfLines={1}>
            {[`${t('order.cart')} (${itemCount(cart.lines)})`, name].filter(Boolean).join(' · ')}
          </Txt>
          {short && (
            <Txt look="small" tone="warningInk">
              {t('order.stockWarning')}
            </Txt>
          )}
        </View>
        <Txt look="figure">{total}</Txt>
      </Tappable>
      {cart.lines.length > 0 && (
        <View className="pb-2">
          <PayButtons flow={flow} payable savable />
        </View>
      )}
    </View>
  );
}

import {formatRupiah, type OrderLine} from '@pos/core';
import {useRef, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Empty} from '../../../components/States';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {isLocked} from '../../../features/cartEdits';
import {useText} from '../../../i18n/useText';
import {useOrderName, useShortages} from '../orderFacts';
import {CartHeader} from './CartHeader';
import {CartLine} from './CartLine';
import type {OrderParts} from './parts';
import {PayButtons} from './PayButtons';
import {TermButtons} from './TermButtons';
import {Totals} from './Totals';

function CartTitle({cart, flow, show}: OrderParts) {
  const t = useText();
  const name = useOrderName(cart.orderId, cart.tableIds, cart.terms.memberId);
  return (
    <View className="flex-row items-center py-1 pl-4 pr-2">
      <Tappable
        onPress={() => show({name: 'contact'})}
        className="min-h-12 flex-1 flex-row items-center gap-2">
        <Txt look="title" numberOfLines={1} className="shrink">
          {name || t(cart.saved ? 'order.savedOrder' : 'order.newOrder')}
        </Txt>
        <Icon name="pencil-outline" size={18} tone="muted" />
      </Tappable>
      <IconButton
        icon="printer-outline"
        tone="muted"
        label={t('print.bill')}
        disabled={cart.lines.length === 0}
        onPress={flow.printBill}
      />
      <IconButton
        icon="cart-remove"
        tone="muted"
        label={t('order.startOver')}
        onPress={() => flow.open(null)}
      />
    </View>
  );
}

export function CartPane({whileEmpty, ...parts}: OrderParts & {whileEmpty?: ReactNode}) {
  const {cart, actions, flow, show} = parts;
  const {orderId, saved, terms, lines, priced} = cart;
  const t = useText();
  const list = useRef<FlatList<OrderLine>>(null);
  const shownCount = useRef(lines.length);
  const shortages = useShortages(lines);
  const locked = isLocked(saved);
  const savedIds = new Set(saved?.lines.map(line => line.id));
  const unmet = [terms.promotion, terms.voucher].find(
    offer => offer && priced.subtotal < offer.minSpend,
  );

  function followNewLine(_width: number, height: number) {
    if (lines.length > shownCount.current)
      list.current?.scrollToOffset({offset: height, animated: false});
    shownCount.current = lines.length;
  }

  return (
    <View role="region" aria-label={t('order.cart')} className="flex-1">
      <CartTitle {...parts} />
      <FlatList
        ref={list}
        data={lines}
        extraData={shortages}
        keyExtractor={line => line.id}
        initialNumToRender={30}
        onContentSizeChange={followNewLine}
        contentContainerClassName="grow px-4"
        ListHeaderComponent={<CartHeader {...{orderId, locked, actions, show}} type={terms.type} />}
        ListEmptyComponent={
          whileEmpty ? (
            <View className="py-3">{whileEmpty}</View>
          ) : (
            <Empty icon="cart-outline" message={t('order.empty')} />
          )
        }
        renderItem={({item: line}) => (
          <CartLine
            {...{line, locked, actions, show}}
            isNew={saved !== undefined && !savedIds.has(line.id)}
            shortMilli={shortages.get(line.variantId)}
          />
        )}
      />
      <View className="gap-2 border-t border-line px-4 py-3">
        <TermButtons
          {...{locked, show}}
          memberId={terms.memberId}
          priceLevelId={terms.priceLevelId}
          promotion={terms.promotion}
          voucher={terms.voucher}
        />
        {unmet && (
          <Txt look="small" tone="warningInk">
            {t('order.spendMore', {
              name: unmet.name,
              amount: formatRupiah(unmet.minSpend - priced.subtotal),
            })}
          </Txt>
        )}
        <Totals cart={cart} />
        <PayButtons cart={cart} flow={flow} />
      </View>
    </View>
  );
}

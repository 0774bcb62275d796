import {formatRupiah} from '@pos/core';
import {useDeferredValue, useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Empty} from '../../../components/States';
import {Txt} from '../../../components/Txt';
import {isLocked} from '../../../features/cartEdits';
import {useText} from '../../../i18n/useText';
import {useOrderName, useShortages} from '../orderFacts';
import {CartHeader} from './CartHeader';
import {CartLine} from './CartLine';
import {CartTitle} from './CartTitle';
import type {OrderParts} from './parts';
import {PayButtons} from './PayButtons';
import {TermButtons} from './TermButtons';
import {Totals} from './Totals';

// A virtualised list costs several redraws for each new line, so a long order is paged instead.
const PAGE = 50;

export function CartPane({whileEmpty, ...parts}: OrderParts & {whileEmpty?: ReactNode}) {
  const {cart, actions, flow, show} = parts;
  const {orderId, saved, terms, lines, priced} = cart;
  const t = useText();
  const list = useRef<ScrollView>(null);
  const [pages, setPages] = useState(1);
  const name = useOrderName(orderId, cart.tableIds, terms.memberId);
  const filled = lines.length > 0;
  // The buttons wake a frame after the first line, which is then drawn as quickly as the rest.
  const payable = useDeferredValue(filled);
  const savable = useDeferredValue(filled || cart.unsaved);
  const shownCount = useRef(lines.length);
  const shortages = useShortages(lines);
  const locked = isLocked(saved);
  const savedIds = new Set(saved?.lines.map(line => line.id));
  const unmet = [terms.promotion, terms.voucher].find(
    offer => offer && priced.subtotal < offer.minSpend,
  );

  function followNewLine() {
    if (lines.length > shownCount.current) list.current?.scrollToEnd({animated: false});
    shownCount.current = lines.length;
  }

  return (
    <View role="region" aria-label={t('order.cart')} className="flex-1">
      <CartTitle
        {...{flow, show}}
        title={name || t(saved ? 'order.savedOrder' : 'order.newOrder')}
        printable={payable}
      />
      <ScrollView
        ref={list}
        onContentSizeChange={followNewLine}
        contentContainerClassName="grow px-4">
        <CartHeader {...{orderId, locked, actions, show}} type={terms.type} />
        {!filled && whileEmpty && <View className="py-3">{whileEmpty}</View>}
        {!filled && !whileEmpty && <Empty icon="cart-outline" message={t('order.empty')} />}
        {lines.length > pages * PAGE && (
          <Button
            kind="quiet"
            label={t('order.earlierLines')}
            onPress={() => setPages(pages + 1)}
          />
        )}
        {lines.slice(-pages * PAGE).map(line => (
          <CartLine
            key={line.id}
            {...{line, locked, actions, show}}
            isNew={saved !== undefined && !savedIds.has(line.id)}
            shortMilli={shortages.get(line.variantId)}
          />
        ))}
      </ScrollView>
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
        <PayButtons flow={flow} payable={payable} savable={savable} />
      </View>
    </View>
  );
}

import type {ShopLink, Storefront} from '@pos/core';
import i18next from 'i18next';
import {lazy, Suspense, useEffect, useState} from 'react';
import {Linking, useColorScheme, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton} from '../../components/Button';
import {Banner} from '../../components/Card';
import {Empty, Failed, Loading} from '../../components/States';
import {Txt} from '../../components/Txt';
import {ThemeProvider} from '../../context/ThemeContext';
import {useLanguage, useText} from '../../i18n/useText';
import {Catalogue, SHOP_COLUMN} from './components/Catalogue';
import {useShopQuery} from './guestApi';
import {useBasket} from './useBasket';

const loadCheckout = () => import('./components/CheckoutSheet');
const loadStatus = () => import('./components/OrderStatus');
const CheckoutSheet = lazy(loadCheckout);
const OrderStatus = lazy(loadStatus);

const isUnattended = (shop: Storefront) => shop.closed === 'unattended';

function Footer({link}: {link: ShopLink}) {
  const t = useText();
  const other = useLanguage() === 'id' ? 'en' : 'id';
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        kind="quiet"
        label={t('shop.privacy')}
        onPress={() => Linking.openURL(`${link.serverUrl}/privacy?outlet=${link.outletId}`)}
      />
      <Button
        kind="quiet"
        label={t('shop.language')}
        onPress={() => i18next.changeLanguage(other)}
      />
    </View>
  );
}

function Counter({
  link,
  shop,
  refetch,
}: {
  link: ShopLink;
  shop: Storefront;
  refetch: () => unknown;
}) {
  const t = useText();
  const [basket, setBasket] = useBasket(link.outletId);
  const [checkingOut, setCheckingOut] = useState(false);
  // Fetched once the menu shows, so that they are there if the guest's connection drops later.
  useEffect(() => void Promise.allSettled([loadCheckout(), loadStatus()]), []);
  if (!basket) return <Loading />;

  const follow = (following: boolean) => () => setBasket({...basket, following});
  if (basket.following && basket.lastOrderId) {
    return (
      <OrderStatus link={link} orderId={basket.lastOrderId} taxLabel={shop.charges.taxLabel}>
        <Button kind="tinted" label={t('shop.orderMore')} onPress={follow(false)} />
        <Footer link={link} />
      </OrderStatus>
    );
  }
  if (shop.closed && !isUnattended(shop)) {
    return (
      <Empty icon="store-off-outline" message={t(`error.shop_${shop.closed}`)}>
        <Footer link={link} />
      </Empty>
    );
  }
  const staleTable = link.tableCode !== null && shop.tableLabel === null;
  return (
    <>
      {(shop.closed || staleTable || basket.lastOrderId) && (
        <View className={`${SHOP_COLUMN} pb-0`}>
          {shop.closed && <Banner accent="warning" message={t('error.shop_unattended')} />}
          {staleTable && <Banner accent="warning" message={t('error.table_code_stale')} />}
          {basket.lastOrderId && (
            <Button
              kind="tinted"
              icon="receipt-text-outline"
              label={t('shop.lastOrder')}
              onPress={follow(true)}
            />
          )}
        </View>
      )}
      <Catalogue
        shop={shop}
        basket={basket}
        onChange={setBasket}
        footer={<Footer link={link} />}
        onCheckout={() => setCheckingOut(true)}
      />
      {checkingOut && (
        <CheckoutSheet
          link={link}
          shop={shop}
          basket={basket}
          onChange={setBasket}
          onRefused={refetch}
          onClose={() => setCheckingOut(false)}
        />
      )}
    </>
  );
}

/** One outlet's shop, for a guest who is not signed in. `onLeave` is for the app, which has more than this. */
export default function ShopView({link, onLeave}: {link: ShopLink; onLeave?: () => void}) {
  const t = useText();
  const {top, bottom} = useSafeAreaInsets();
  const {answer: shop, failure, refetch} = useShopQuery(link, '', isUnattended);
  const place = shop && [
    shop.outletName,
    shop.tableLabel === null ? shop.address : t('shop.table', {label: shop.tableLabel}),
  ];
  return (
    <ThemeProvider dark={useColorScheme() === 'dark'} brandColor={shop?.brandColor}>
      <View className="flex-1 bg-page" style={{paddingBottom: bottom}}>
        <View className="bg-brand" style={{paddingTop: top}}>
          <View className={`${SHOP_COLUMN} min-h-20 flex-row items-center`}>
            {onLeave && (
              <IconButton
                icon="arrow-left"
                tone="white"
                label={t('common.back')}
                onPress={onLeave}
              />
            )}
            <View className="flex-1">
              <Txt role="heading" aria-level={1} look="title" tone="white">
                {shop?.businessName ?? t('common.loading')}
              </Txt>
              <Txt tone="white" numberOfLines={2}>
                {place?.filter(Boolean).join(' · ')}
              </Txt>
            </View>
          </View>
        </View>
        <Suspense fallback={<Loading />}>
          {shop ? (
            <Counter link={link} shop={shop} refetch={refetch} />
          ) : failure ? (
            <Failed error={failure} onRetry={refetch} />
          ) : (
            <Loading />
          )}
        </Suspense>
      </View>
    </ThemeProvider>
  );
}

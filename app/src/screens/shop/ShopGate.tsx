import {readShopLink, type ShopLink} from '@pos/core';
import {
  createContext,
  lazy,
  Suspense,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {Input} from '../../components/Input';
import {ScanButton} from '../../components/scan';
import {Sheet} from '../../components/Sheet';
import {Splash} from '../../components/Splash';
import {useText} from '../../i18n/useText';
import {serverAddress} from '../../utils/serverAddress';

const ShopView = lazy(() => import('./ShopView'));

/** Returns whether the text was a shop's link. */
const OpenShop = createContext<(text: string) => boolean>(() => false);

function safeLinkIn(text: string | null): ShopLink | null {
  const link = readShopLink(text ?? '');
  return link && serverAddress.safeParse(link.serverUrl).success ? link : null;
}

/** Shows the Shop view in place of the app while a shop's link is open. */
export function ShopGate({children}: {children: ReactNode}) {
  const [link, setLink] = useState<ShopLink | null>(null);
  const [open] = useState(() => (text: string | null) => {
    const found = safeLinkIn(text);
    if (found) setLink(found);
    return found !== null;
  });
  useEffect(() => {
    void Linking.getInitialURL().then(open);
    const subscription = Linking.addEventListener('url', ({url}) => void open(url));
    return () => subscription.remove();
  }, [open]);

  if (!link) return <OpenShop value={open}>{children}</OpenShop>;
  return (
    <Suspense fallback={<Splash />}>
      <ShopView key={link.outletId} link={link} onLeave={() => setLink(null)} />
    </Suspense>
  );
}

/** A buyer's way in: scan a table's code, or paste the shop's link. */
export function OpenShopButton() {
  const t = useText();
  const open = useContext(OpenShop);
  const [typed, setTyped] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  const tryLink = (text: string) => setRefused(!open(text));
  return (
    <>
      <Button
        kind="quiet"
        icon="qrcode-scan"
        label={t('shop.guest')}
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet
          title={t('shop.guest')}
          icon="storefront-outline"
          onClose={() => setTyped(null)}
          footer={
            <Button
              className="flex-1"
              label={t('common.continue')}
              onPress={() => tryLink(typed)}
            />
          }>
          <Input
            label={t('shop.link')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => tryLink(typed)}
            error={refused ? t('shop.badLink') : undefined}
            inputMode="url"
            autoCapitalize="none"
            trailing={<ScanButton onCode={tryLink} />}
          />
        </Sheet>
      )}
    </>
  );
}

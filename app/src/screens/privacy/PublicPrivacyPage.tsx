import i18next from 'i18next';
import {useEffect, useMemo, useState} from 'react';
import {ScrollView, useColorScheme, View} from 'react-native';
import {Banner, SectionTitle} from '../../components/Card';
import {Segmented} from '../../components/Chips';
import {Txt} from '../../components/Txt';
import {ThemeProvider} from '../../context/ThemeContext';
import {useLanguage, useText} from '../../i18n/useText';
import {RequestFailure, ServerClient} from '../../sync/serverClient';
import {PrivacyNotice} from './components/PrivacyNotice';
import {AccountDeletionForm, CustomerRequestForm, type Ask} from './components/PublicForms';

const COLUMN = 'w-full max-w-2xl gap-4 self-center p-4';
const LANGUAGES = [
  {value: 'id', label: 'Bahasa Indonesia'},
  {value: 'en', label: 'English'},
];

function asking(serverUrl: string): Ask {
  const client = new ServerClient({baseUrl: () => serverUrl, refreshToken: async () => null});
  return request => client.request({...request, anonymous: true});
}

/** The shop's name; null when the link names no outlet that exists, and blank until that is known. */
function useShopName(ask: Ask, outletId: string | null) {
  const [name, setName] = useState<string | null>('');
  useEffect(() => {
    if (outletId === null) return;
    ask<{businessName: string; outletName: string}>({path: `/privacy/outlets/${outletId}`}).then(
      ({businessName, outletName}) => setName(`${businessName} · ${outletName}`),
      error =>
        error instanceof RequestFailure && [400, 404].includes(error.status) && setName(null),
    );
  }, [ask, outletId]);
  return name;
}

/** From a shop's link it takes a customer's request. Without one it deletes a staff account. */
export function PublicPrivacyPage({
  serverUrl,
  outletId,
}: {
  serverUrl: string;
  outletId: string | null;
}) {
  const t = useText();
  const ask = useMemo(() => asking(serverUrl), [serverUrl]);
  const shopName = useShopName(ask, outletId);
  return (
    <ThemeProvider dark={useColorScheme() === 'dark'}>
      <ScrollView role="main" className="flex-1 bg-page" keyboardShouldPersistTaps="handled">
        <View className="bg-brand">
          <View className="w-full max-w-2xl self-center px-4 py-5">
            <Txt role="heading" aria-level={1} look="figure" tone="white">
              {t('privacy.pageTitle')}
            </Txt>
            <Txt tone="white">{shopName || t('app.name')}</Txt>
          </View>
        </View>
        <View className={COLUMN}>
          <Segmented
            label="Bahasa / Language"
            options={LANGUAGES}
            value={useLanguage()}
            onChange={language => void i18next.changeLanguage(language)}
          />
          <SectionTitle
            title={t(outletId === null ? 'privacy.publicAccount' : 'privacy.publicRequest')}
          />
          {outletId === null ? (
            <AccountDeletionForm ask={ask} appUrl={serverUrl} />
          ) : shopName === null ? (
            <Banner accent="warning" message={t('privacy.noSuchShop')} />
          ) : (
            <CustomerRequestForm ask={ask} outletId={outletId} />
          )}
          <PrivacyNotice />
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}

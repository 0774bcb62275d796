import {readShopLink} from '@pos/core';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Splash} from '../src/components/Splash';
import {Empty} from '../src/components/States';
import {ThemeProvider} from '../src/context/ThemeContext';
import {startI18n} from '../src/i18n/startI18n';
import {commonTexts} from '../src/i18n/texts/common';
import {shopTexts} from '../src/i18n/texts/shop';
import {translate} from '../src/i18n/useText';
import ShopView from '../src/screens/shop/ShopView';
import {mount} from './mount';

startI18n({...commonTexts, ...shopTexts});

const link = readShopLink(window.location.href);
const badLink = (
  <ThemeProvider dark>
    <Splash>
      <Empty icon="store-off-outline" message={translate('shop.badLink')} />
    </Splash>
  </ThemeProvider>
);

mount(<SafeAreaProvider>{link ? <ShopView link={link} /> : badLink}</SafeAreaProvider>);

import './noEval';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {startI18n} from '../src/i18n/startI18n';
import {businessTexts} from '../src/i18n/texts/business';
import {commonTexts} from '../src/i18n/texts/common';
import {privacyTexts} from '../src/i18n/texts/privacy';
import {PublicPrivacyPage} from '../src/screens/privacy/PublicPrivacyPage';
import {mount} from './mount';

startI18n({...businessTexts, ...commonTexts, ...privacyTexts});

const {origin, searchParams} = new URL(window.location.href);
const outletId = searchParams.get('outlet');

mount(
  <SafeAreaProvider>
    <PublicPrivacyPage serverUrl={origin} outletId={outletId && encodeURIComponent(outletId)} />
  </SafeAreaProvider>,
);

import i18next from 'i18next';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {CrashGuard} from './components/CrashGuard';
import {Logo} from './components/Logo';
import {Notices} from './components/notices';
import {Splash} from './components/Splash';
import {ThemeProvider} from './context/ThemeContext';
import {useAppSelector} from './features/hooks';
import {persistor, reduxStore} from './features/store';
import {useWipeWhenDeleted} from './hooks/useWipeWhenDeleted';
import {ALL_TEXTS} from './i18n/allTexts';
import {deviceLanguage, startI18n} from './i18n/startI18n';
import {useText} from './i18n/useText';
import {RootGate} from './navigations/RootGate';
import {GestureRoot} from './platform/gestures';
import {claimStore} from './platform/host';
import {ShopGate} from './screens/shop/ShopGate';

startI18n(ALL_TEXTS);

function Running() {
  useWipeWhenDeleted();
  return (
    <ShopGate>
      <RootGate />
    </ShopGate>
  );
}

function Restored() {
  const t = useText();
  const [waiting, setWaiting] = useState(false);
  const restored = useSyncExternalStore(
    persistor.subscribe,
    () => persistor.getState().bootstrapped,
  );
  useEffect(() => void claimStore(() => setWaiting(true)).then(() => persistor.persist()), []);
  if (restored) return <Running />;
  if (!waiting) return <Splash />;
  return (
    <Splash title={t('shell.otherTabTitle')} message={t('shell.otherTabBody')}>
      <Logo />
    </Splash>
  );
}

function Themed() {
  const {dark, language} = useAppSelector(state => state.preferences);
  useEffect(() => void i18next.changeLanguage(language ?? deviceLanguage()), [language]);
  return (
    <ThemeProvider dark={dark}>
      <StatusBar barStyle="light-content" />
      <CrashGuard>
        <Restored />
      </CrashGuard>
      <Notices />
    </ThemeProvider>
  );
}

export function App() {
  return (
    <GestureRoot style={{flex: 1}}>
      <SafeAreaProvider>
        <Provider store={reduxStore}>
          <Themed />
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

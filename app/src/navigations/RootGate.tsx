import {worksAt} from '@pos/core';
import {lazy, Suspense, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {Splash} from '../components/Splash';
import {DeviceProvider, useDevice} from '../context/DeviceContext';
import {ThemeProvider, useTheme} from '../context/ThemeContext';
import {TillContext} from '../context/TillContext';
import {useAppSelector} from '../features/hooks';
import {selectPersonAtTill, selectTillChoice, type Person} from '../features/session';
import {useFinishSignOuts} from '../hooks/useFinishSignOuts';
import {useRecord} from '../hooks/useRecords';
import {useStoreValue} from '../hooks/useStoreValue';
import {onLinkOpened} from '../platform/links';
import {FirstSyncScreen} from '../screens/sync/FirstSyncScreen';
import {readCodeLink, type CodeLink} from '../utils/codeLinks';
import {TillNavigator} from './TillNavigator';

// A till that is signed in starts without these.
const doors = () => import('../screens/auth');
const CodeScreen = lazy(async () => ({default: (await doors()).CodeScreen}));
const CreateBusinessScreen = lazy(async () => ({default: (await doors()).CreateBusinessScreen}));
const EntranceScreen = lazy(async () => ({default: (await doors()).EntranceScreen}));
const OutletPickerScreen = lazy(async () => ({default: (await doors()).OutletPickerScreen}));
const SwitchingScreen = lazy(async () => ({default: (await doors()).SwitchingScreen}));

function TillGate({person}: {person: Person}) {
  const {store} = useDevice();
  const {dark} = useTheme();
  const choice = useAppSelector(selectTillChoice);
  const heldOutletId = useStoreValue(store, () => store.position.outletId);
  const business = useRecord('business', store.options.businessId);
  const outlet = useRecord('outlet', choice?.outletId);
  const terminal = useRecord('terminal', choice?.terminalId);
  const staff = useRecord('staff', person.id);
  const terminalId = terminal?.id;
  const till = useMemo(
    () =>
      business && outlet && terminalId && staff ? {business, outlet, terminalId, staff} : null,
    [business, outlet, terminalId, staff],
  );

  if (!choice) return <OutletPickerScreen />;
  if (!worksAt(person, choice.outletId)) return <OutletPickerScreen reason="notYours" />;
  if (heldOutletId !== choice.outletId) {
    const canGoBack = choice.fallback?.outletId === heldOutletId;
    return canGoBack ? <SwitchingScreen outletId={choice.outletId} /> : <FirstSyncScreen />;
  }
  // For someone deactivated, the next contact ends the sign-in or brings newer news.
  if (!till?.staff.active) return <FirstSyncScreen />;
  if (!worksAt(till.staff, choice.outletId)) return <OutletPickerScreen reason="notYours" />;
  if (!till.outlet.active || !terminal?.active) return <OutletPickerScreen reason="closed" />;
  return (
    <TillContext value={till}>
      <ThemeProvider dark={dark} brandColor={till.business.brandColor}>
        <TillNavigator key={terminalId} />
      </ThemeProvider>
    </TillContext>
  );
}

function SignOutCourier() {
  useFinishSignOuts();
  return null;
}

/** Leads from sign-in to a working till, one missing thing at a time. */
export function RootGate() {
  const syncing = useAppSelector(state => state.session.person);
  const person = useAppSelector(selectPersonAtTill);
  const [link, setLink] = useState<CodeLink | null>(null);
  useEffect(() => onLinkOpened(url => setLink(readCodeLink(url))), []);

  const enterCode = () => setLink({code: ''});
  let door = null;
  if (link) door = <CodeScreen key={link.code} link={link} onClose={() => setLink(null)} />;
  else if (!person) door = <EntranceScreen onEnterCode={enterCode} />;
  else if (!person.businessId) door = <CreateBusinessScreen onEnterCode={enterCode} />;

  // The device goes on syncing behind the door, but draws nothing of the business there.
  return (
    <>
      {syncing?.businessId && (
        <View key={syncing.sessionId} className={door ? 'hidden' : 'flex-1'}>
          <DeviceProvider businessId={syncing.businessId} deviceId={syncing.deviceId}>
            <SignOutCourier />
            <Suspense fallback={<Splash />}>{!door && <TillGate person={syncing} />}</Suspense>
          </DeviceProvider>
        </View>
      )}
      <Suspense fallback={<Splash />}>{door}</Suspense>
    </>
  );
}

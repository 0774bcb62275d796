import {useMemo, useSyncExternalStore} from 'react';
import {DeviceProvider, useDevice} from '../context/DeviceContext';
import {ThemeProvider, useTheme} from '../context/ThemeContext';
import {TillContext} from '../context/TillContext';
import {useAppSelector} from '../features/hooks';
import {selectTillChoice, type TillChoice} from '../features/session';
import {useRecord} from '../hooks/useRecords';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {OutletPickerScreen} from '../screens/auth/OutletPickerScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {FirstSyncScreen} from '../screens/sync/FirstSyncScreen';
import {TillNavigator} from './TillNavigator';

function OpenTill({
  personId,
  choice: {outletId, terminalId},
}: {
  personId: string;
  choice: TillChoice;
}) {
  const {store} = useDevice();
  const {dark} = useTheme();
  const heldOutletId = useSyncExternalStore(store.subscribe, () => store.position.outletId);
  const business = useRecord('business', store.options.businessId);
  const outlet = useRecord('outlet', outletId);
  const staff = useRecord('staff', personId);
  const till = useMemo(
    () => business && outlet && staff && {business, outlet, terminalId, staff},
    [business, outlet, terminalId, staff],
  );
  if (!till || heldOutletId !== outletId) return <FirstSyncScreen />;
  return (
    <TillContext value={till}>
      <ThemeProvider dark={dark} brandColor={till.business.brandColor}>
        <TillNavigator key={outletId} />
      </ThemeProvider>
    </TillContext>
  );
}

/** Leads from sign-in to a working till, one missing thing at a time. */
export function RootGate() {
  const person = useAppSelector(state => state.session.person);
  const choice = useAppSelector(selectTillChoice);
  if (!person) return <SignInScreen />;
  if (!person.businessId) return <CreateBusinessScreen />;
  return (
    <DeviceProvider
      key={person.businessId}
      businessId={person.businessId}
      deviceId={person.deviceId}>
      {choice ? <OpenTill personId={person.id} choice={choice} /> : <OutletPickerScreen />}
    </DeviceProvider>
  );
}

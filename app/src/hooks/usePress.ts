import {useMemo} from 'react';
import {useDevice} from '../context/DeviceContext';
import {useTill} from '../context/TillContext';
import {reduxStore} from '../features/store';
import {useLanguage, useText} from '../i18n/useText';
import {activeClient} from '../services/clients';
import type {Press} from '../services/printing/layOut';

/** What it takes to look a sale or shift up and lay it out in the till's language. */
export function usePress(): Press {
  const t = useText();
  const language = useLanguage();
  const {store} = useDevice();
  const {business, outlet} = useTill();
  return useMemo(
    () => ({
      store,
      client: {request: request => activeClient(reduxStore).request(request)},
      contextFor: outletId => ({
        t,
        language,
        businessName: business.name,
        outlet: store.get('outlet', outletId) ?? outlet,
        staffName: id => store.get('staff', id)?.name ?? '',
      }),
    }),
    [t, language, store, business.name, outlet],
  );
}

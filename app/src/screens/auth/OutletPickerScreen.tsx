import {Banner} from '../../components/Card';
import {Fetched} from '../../components/States';
import {useText} from '../../i18n/useText';
import {useOutletChoicesQuery} from '../../services/account';
import {AccountActions} from './components/AccountActions';
import {AuthFrame} from './components/AuthFrame';
import {TillList} from './components/TillList';

/** With a `reason` the device already is a till, which is never changed without a tap. */
export function OutletPickerScreen({reason}: {reason?: 'notYours' | 'closed'}) {
  const t = useText();
  const query = useOutletChoicesQuery();
  return (
    <AuthFrame title={t('picker.title')} subtitle={t('picker.subtitle')}>
      {reason && <Banner accent="warning" message={t(`picker.${reason}`)} />}
      <Fetched query={query}>
        {({outlets}) => (
          <TillList outlets={outlets} automatic={!reason} onRefresh={query.refetch} />
        )}
      </Fetched>
      <AccountActions />
    </AuthFrame>
  );
}

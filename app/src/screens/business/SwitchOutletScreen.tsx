import {useIsFocused} from '@react-navigation/native';
import {Banner} from '../../components/Card';
import {Page, Screen} from '../../components/Screen';
import {Fetched} from '../../components/States';
import {Txt} from '../../components/Txt';
import {useTill} from '../../context/TillContext';
import {useOpenShift} from '../../hooks/useOpenShift';
import {useText} from '../../i18n/useText';
import {useOutletChoicesQuery} from '../../services/account';
import {TillList} from '../auth/components/TillList';

export default function SwitchOutletScreen() {
  const t = useText();
  const {terminalId} = useTill();
  const shift = useOpenShift();
  const query = useOutletChoicesQuery(undefined, {skip: !useIsFocused()});
  return (
    <Screen back title={t('view.SwitchOutlet')}>
      <Page>
        <Txt tone="muted">{t('picker.switchNote')}</Txt>
        {shift && <Banner accent="warning" message={t('picker.shiftOpen')} />}
        <Fetched query={query}>
          {({outlets}) => (
            <TillList outlets={outlets} currentId={terminalId} onRefresh={query.refetch} />
          )}
        </Fetched>
      </Page>
    </Screen>
  );
}

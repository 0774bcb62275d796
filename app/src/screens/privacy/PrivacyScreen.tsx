import {Page, Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import {PrivacyNotice} from './components/PrivacyNotice';

export default function PrivacyScreen() {
  return (
    <Screen back title={useText()('view.Privacy')}>
      <Page>
        <PrivacyNotice />
      </Page>
    </Screen>
  );
}

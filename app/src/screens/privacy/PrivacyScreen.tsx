import {ScrollView} from 'react-native';
import {COLUMN, Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import {PrivacyNotice} from './components/PrivacyNotice';

export default function PrivacyScreen() {
  return (
    <Screen back title={useText()('view.Privacy')}>
      {/* Nothing in it takes focus, so a keyboard needs the page itself to. */}
      <ScrollView tabIndex={0} contentContainerClassName={COLUMN}>
        <PrivacyNotice />
      </ScrollView>
    </Screen>
  );
}

import {Page, Screen} from '../../components/Screen';
import {useText} from '../../i18n/useText';
import {PrinterSetup} from './components/PrinterSetup';

export default function PrinterScreen() {
  const t = useText();
  return (
    <Screen back title={t('view.Printer')}>
      <Page>
        <PrinterSetup />
      </Page>
    </Screen>
  );
}

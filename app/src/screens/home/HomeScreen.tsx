import {Page, Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/Card';
import {useTill} from '../../context/TillContext';
import {useText} from '../../i18n/useText';
import {ViewTiles} from './components/ViewTiles';

export default function HomeScreen() {
  const t = useText();
  const {business} = useTill();
  return (
    <Screen title={t('view.Home')}>
      <Page className="w-full max-w-6xl gap-4 self-center p-4">
        <SectionTitle title={business.name} />
        <ViewTiles />
      </Page>
    </Screen>
  );
}

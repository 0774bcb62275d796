import {can} from '@pos/core';
import {SectionTitle} from '../../components/Card';
import {Page, Screen} from '../../components/Screen';
import {useTill} from '../../context/TillContext';
import {useText} from '../../i18n/useText';
import {Dashboard} from './components/Dashboard';
import {ViewTiles} from './components/ViewTiles';

export default function HomeScreen() {
  const t = useText();
  const {business, staff} = useTill();
  return (
    <Screen title={t('view.Home')}>
      <Page className="w-full max-w-7xl gap-4 self-center p-4">
        <SectionTitle title={business.name} />
        {can(staff, ['reports']) && <Dashboard key={staff.id} />}
        <ViewTiles />
      </Page>
    </Screen>
  );
}

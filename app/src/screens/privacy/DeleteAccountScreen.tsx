import {Button} from '../../components/Button';
import {Banner} from '../../components/Card';
import {Page, Screen} from '../../components/Screen';
import {useDevice} from '../../context/DeviceContext';
import {useTill} from '../../context/TillContext';
import {useOpenShift} from '../../hooks/useOpenShift';
import {useText} from '../../i18n/useText';
import {useOpenView} from '../../navigations/view';
import {DeleteAccountButton} from './components/DeleteAccountButton';
import {Facts} from './components/Facts';

function ForOwner() {
  const t = useText();
  const openView = useOpenView();
  const title = t('privacy.ownerTitle');
  return (
    <>
      <Facts facts={[{icon: 'store-remove-outline', title, body: t('privacy.ownerBody')}]} />
      <Button label={t('view.BusinessData')} onPress={() => openView('BusinessData')} />
    </>
  );
}

function ForEmployee() {
  const t = useText();
  const {loop} = useDevice();
  const {staff} = useTill();
  const shift = useOpenShift();
  return (
    <>
      <Facts
        facts={[
          {
            icon: 'delete-forever-outline',
            accent: 'danger',
            title: t('privacy.goesTitle'),
            body: t('privacy.accountGoes'),
          },
          {icon: 'history', title: t('privacy.staysTitle'), body: t('privacy.accountStays')},
        ]}
      />
      {shift?.cashierId === staff.id && (
        <Banner accent="warning" message={t('privacy.shiftOpen')} />
      )}
      <DeleteAccountButton kind="danger" first={loop.sync} />
    </>
  );
}

export default function DeleteAccountScreen() {
  const t = useText();
  const {staff} = useTill();
  return (
    <Screen back title={t('view.DeleteAccount')}>
      <Page>{staff.role === 'owner' ? <ForOwner /> : <ForEmployee />}</Page>
    </Screen>
  );
}

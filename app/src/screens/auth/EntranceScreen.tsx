import {sortedByName} from '@pos/core';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {showWarning} from '../../components/notices';
import {useAppSelector} from '../../features/hooks';
import {everyoneIn, type Person} from '../../features/session';
import {useText} from '../../i18n/useText';
import {checkSignIns, unlockTill} from '../../services/account';
import {pins} from '../../services/clients';
import {AuthFrame} from './components/AuthFrame';
import {PinCheck} from './components/PinCheck';
import {SignInScreen} from './SignInScreen';

/** What a till shows while nobody is at it: the people who can switch in by PIN, or sign-in. */
export function EntranceScreen({onEnterCode}: {onEnterCode: () => void}) {
  const t = useText();
  const people = useAppSelector(
    ({session}) => sortedByName(everyoneIn(session).filter(person => !person.leaving)),
    shallowEqual,
  );
  const [chosenId, setChosenId] = useState<string>();
  const [byPassword, setByPassword] = useState(false);
  useEffect(() => void checkSignIns(), []);

  function back() {
    setChosenId(undefined);
    setByPassword(false);
  }
  function askForPassword() {
    showWarning(t('pin.needsPassword'));
    setByPassword(true);
  }
  async function choose({sessionId}: Person) {
    if (await pins.has(sessionId)) setChosenId(sessionId);
    else askForPassword();
  }

  if (byPassword || people.length === 0)
    return <SignInScreen onEnterCode={onEnterCode} onBack={people.length > 0 ? back : undefined} />;

  const chosen = people.find(person => person.sessionId === chosenId);
  if (chosen) {
    return (
      <AuthFrame title={chosen.name} subtitle={t('pin.enter')}>
        <Card>
          <PinCheck check={pin => unlockTill(chosen, pin)} onNone={askForPassword} />
        </Card>
        <Button kind="quiet" label={t('pin.forgot')} onPress={() => setByPassword(true)} />
        <Button kind="quiet" label={t('common.back')} onPress={back} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title={t('lock.title')} subtitle={t('lock.subtitle')}>
      {people.map(person => (
        <RowCard
          key={person.sessionId}
          icon="account-outline"
          title={person.name}
          subtitle={person.role ? t(`role.${person.role}`) : undefined}
          onPress={() => void choose(person)}
        />
      ))}
      <Button
        kind="tinted"
        icon="account-plus-outline"
        label={t('lock.someoneElse')}
        onPress={() => setByPassword(true)}
      />
    </AuthFrame>
  );
}

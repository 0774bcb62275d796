import {normalizePhone} from '@pos/core';
import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {SearchBar} from '../../../components/Input';
import {useKeyboardScanner} from '../../../components/scan';
import {Sheet} from '../../../components/Sheet';
import {Empty} from '../../../components/States';
import {useMember} from '../../../hooks/useMember';
import {useText} from '../../../i18n/useText';
import {MemberForm} from '../../members/components/MemberForm';
import {MemberRow} from '../../members/components/MemberRow';
import {useMemberSearch} from '../../members/useMemberSearch';
import type {OrderParts} from './parts';

const MOST_SHOWN = 8;

export function MemberSheet({cart, actions, show}: OrderParts) {
  const t = useText();
  const [typed, setTyped] = useState('');
  const [enrolling, setEnrolling] = useState(false);
  const current = useMember(cart.terms.memberId);
  const matches = useMemberSearch(typed);
  // Customers can see the till, so nobody is listed until something is typed.
  const found = typed.trim() === '' ? (current ? [current] : []) : matches;
  const choose = (memberId: string | null) => actions.choose({memberId}) && show(null);
  useKeyboardScanner(setTyped);

  function enter() {
    if (found.length === 1 && found[0]) choose(found[0].id);
    else if (found.length === 0 && normalizePhone(typed)) setEnrolling(true);
  }

  if (enrolling)
    return <MemberForm typed={typed} onSaved={choose} onClose={() => setEnrolling(false)} />;

  const footer = (
    <>
      {current && (
        <Button
          kind="outline"
          className="flex-1"
          label={t('order.noMember')}
          onPress={() => choose(null)}
        />
      )}
      <Button
        icon="account-plus-outline"
        className="flex-1"
        label={t('members.enrol')}
        onPress={() => setEnrolling(true)}
      />
    </>
  );
  return (
    <Sheet
      icon="account-outline"
      title={t('order.member')}
      onClose={() => show(null)}
      footer={footer}>
      <SearchBar
        autoFocus
        label={t('members.search')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={enter}
      />
      <View className="gap-2">
        {found.slice(0, MOST_SHOWN).map(member => (
          <MemberRow key={member.id} member={member} onPress={() => choose(member.id)} />
        ))}
      </View>
      {found.length === 0 && (
        <Empty
          icon="account-search-outline"
          message={t(typed.trim() === '' ? 'order.askForPhone' : 'members.noMatch')}
        />
      )}
    </Sheet>
  );
}

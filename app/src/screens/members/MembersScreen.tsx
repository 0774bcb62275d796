import {useState} from 'react';
import {FlatList, View} from 'react-native';
import {Fab} from '../../components/Button';
import {SearchBar} from '../../components/Input';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useText} from '../../i18n/useText';
import type {MemberProps} from '../../navigations/members/MembersStack';
import {MemberForm} from './components/MemberForm';
import {MemberRow} from './components/MemberRow';
import {useMemberSearch} from './useMemberSearch';

export function MembersScreen({navigation}: MemberProps<'MemberList'>) {
  const t = useText();
  const [typed, setTyped] = useState('');
  const [enrolling, setEnrolling] = useState(false);
  const members = useMemberSearch(typed);
  const open = (memberId: string) => {
    setEnrolling(false);
    navigation.navigate('Member', {memberId});
  };
  return (
    <Screen title={t('view.Members')}>
      <View className="w-full max-w-3xl self-center px-4 pt-4">
        <SearchBar label={t('members.search')} value={typed} onChangeText={setTyped} />
      </View>
      <FlatList
        data={members}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${COLUMN} pb-28`}
        ListEmptyComponent={
          <Empty
            icon="account-heart-outline"
            message={t(typed ? 'members.noMatch' : 'members.empty')}
          />
        }
        renderItem={({item}) => <MemberRow member={item} onPress={() => open(item.id)} />}
      />
      <Fab label={t('members.enrol')} onPress={() => setEnrolling(true)} />
      {enrolling && (
        <MemberForm
          typed={members.length === 0 ? typed : ''}
          onSaved={open}
          onClose={() => setEnrolling(false)}
        />
      )}
    </Screen>
  );
}

import {sortedByName, type Invite, type Staff} from '@pos/core';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {FlatList, View} from 'react-native';
import {Fab} from '../../components/Button';
import {Badge, Banner, RowCard} from '../../components/Card';
import {SearchBar} from '../../components/Input';
import {COLUMN, Screen} from '../../components/Screen';
import {Empty} from '../../components/States';
import {useRecords} from '../../hooks/useRecords';
import {useText} from '../../i18n/useText';
import {useStaffDirectoryQuery} from '../../services/staff';
import {CodeSheet, type Handover} from './components/CodeSheet';
import {InviteForm} from './components/InviteForm';
import {StaffForm} from './components/StaffForm';
import {activeFirst, outletNames} from './wording';

const SEARCH_FROM = 8;

export default function StaffScreen() {
  const t = useText();
  const everyone = useRecords('staff');
  const outlets = sortedByName(useRecords('outlet'));
  const skip = !useIsFocused();
  const {data: directory, error, refetch} = useStaffDirectoryQuery(undefined, {skip});
  // Someone who joins arrives by sync, and their invite is then gone.
  useEffect(() => void (skip || refetch()), [everyone.length, skip, refetch]);

  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Staff>();
  const [inviting, setInviting] = useState<{invite?: Invite}>();
  const [handover, setHandover] = useState<Handover>();

  const describe = ({role, outletIds}: Staff | Invite) =>
    role === 'owner' ? t('staff.everyOutlet') : outletNames(outlets, outletIds);
  const rows = [
    ...(directory?.invites ?? []),
    ...activeFirst(sortedByName(everyone.filter(staff => !staff.erased))),
  ].filter(row =>
    ['email' in row ? row.email : row.name, t(`role.${row.role}`), describe(row)]
      .join(' ')
      .toLowerCase()
      .includes(search.trim().toLowerCase()),
  );

  const inviteRow = (invite: Invite) => (
    <RowCard
      icon="email-outline"
      accent="warning"
      title={invite.email}
      subtitle={`${t(`role.${invite.role}`)} · ${describe(invite)}`}
      onPress={() => setInviting({invite})}>
      <View>
        <Badge accent="warning" label={t('invite.waiting')} />
      </View>
    </RowCard>
  );
  const staffRow = (staff: Staff) => (
    <RowCard
      icon={staff.role === 'owner' ? 'crown-outline' : 'account-outline'}
      accent={staff.active ? 'brand' : 'neutral'}
      title={staff.name}
      subtitle={describe(staff)}
      onPress={staff.role === 'owner' ? undefined : () => setEditing(staff)}>
      <View>
        {staff.active ? (
          <Badge label={t(`role.${staff.role}`)} />
        ) : (
          <Badge accent="neutral" label={t('staff.inactive')} />
        )}
      </View>
    </RowCard>
  );

  return (
    <Screen back title={t('view.Staff')}>
      <FlatList<Staff | Invite>
        data={rows}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`${COLUMN} pb-28`}
        ListHeaderComponent={
          error || everyone.length >= SEARCH_FROM ? (
            <View className="gap-3">
              {everyone.length >= SEARCH_FROM && (
                <SearchBar label={t('common.search')} value={search} onChangeText={setSearch} />
              )}
              {error && <Banner accent="warning" message={t('staff.offline')} />}
            </View>
          ) : null
        }
        ListEmptyComponent={<Empty icon="account-search-outline" message={t('staff.noMatch')} />}
        ListFooterComponent={
          everyone.length === 1 && rows.length === 1 ? (
            <Empty icon="account-group-outline" message={t('staff.empty')} />
          ) : null
        }
        renderItem={({item}) => ('email' in item ? inviteRow(item) : staffRow(item))}
      />
      <Fab icon="account-plus-outline" label={t('invite.add')} onPress={() => setInviting({})} />
      {editing && (
        <StaffForm
          staff={editing}
          email={directory?.emails[editing.id]}
          onClose={() => setEditing(undefined)}
        />
      )}
      {inviting && (
        <InviteForm
          {...inviting}
          onIssued={issued => {
            setInviting(undefined);
            setHandover(issued);
          }}
          onClose={() => setInviting(undefined)}
        />
      )}
      {handover && <CodeSheet {...handover} onClose={() => setHandover(undefined)} />}
    </Screen>
  );
}

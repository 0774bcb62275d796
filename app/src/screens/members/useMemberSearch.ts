import {isListedMember, searchMembers, sortedByName} from '@pos/core';
import {useMemo} from 'react';
import {useRecords} from '../../hooks/useRecords';

export function useMemberSearch(typed: string) {
  const all = useRecords('member');
  const members = useMemo(() => sortedByName(all.filter(isListedMember)), [all]);
  return useMemo(() => searchMembers(members, typed), [members, typed]);
}

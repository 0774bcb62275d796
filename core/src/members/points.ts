import {raiseFlag, type Occasion} from '../flags/raiseFlag';
import type {Books, Reader} from '../operations/books';
import {Refusal} from '../operations/refusal';
import type {Member, PointEntry} from './records';

export function resolveMember(books: Reader, id: string): Member | undefined {
  const member = books.get('member', id);
  return member?.aliasOf ? books.get('member', member.aliasOf) : member;
}

export function mustResolveMember(books: Reader, id: string): Member {
  const member = resolveMember(books, id);
  if (!member) throw new Refusal('not_found', {kind: 'member'});
  return member;
}

export function requireActiveMember(books: Reader, id: string): void {
  if (mustResolveMember(books, id).erased) throw new Refusal('member_erased');
}

export const pointsEarnedOn = (total: number, earnPer: number) =>
  earnPer > 0 ? (total - (total % earnPer)) / earnPer : 0;

type Posting = Pick<PointEntry, 'memberId' | 'delta' | 'cause' | 'saleId'> & {reason?: string};

/** Appends to a member's ledger. One operation posts at most one entry of each cause. */
export function postPoints(books: Books, op: Occasion, posting: Posting): void {
  if (posting.delta === 0) return;
  const member = resolveMember(books, posting.memberId);
  if (!member) return raiseFlag(books, op, 'member_unknown', {saleId: posting.saleId});
  if (member.erased) return;
  const points = member.points + posting.delta;
  books.put('member', {...member, points});
  books.put('pointEntry', {
    reason: '',
    ...posting,
    id: `${op.id}:${posting.cause}`,
    memberId: member.id,
    outletId: op.outletId,
    at: op.at,
    day: op.day,
    by: op.authorId,
  });
  if (posting.delta < 0 && points < 0) {
    raiseFlag(books, op, 'points_overspent', {memberId: member.id, points, saleId: posting.saleId});
  }
}

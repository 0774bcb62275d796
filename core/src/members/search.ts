import {phoneDigits} from './phone';
import type {Member} from './records';

/** Neither another id for someone else, nor erased. */
export const isListedMember = (member: Member) => member.aliasOf === null && !member.erased;

/** By any part of the number, however it is written, or by every typed word of the name. */
export function searchMembers(members: readonly Member[], typed: string): Member[] {
  if (/^[\s+().-]*\d[\d\s().-]*$/.test(typed)) {
    const [start, part] = [phoneDigits(typed), typed.replace(/\D/g, '')];
    return members.filter(({phone}) => phone.startsWith(start) || phone.includes(part));
  }
  const words = typed.toLowerCase().split(/\s+/).filter(Boolean);
  return members.filter(({name}) => words.every(word => name.toLowerCase().includes(word)));
}

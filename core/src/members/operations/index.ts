import {adjustPoints} from './adjustPoints';
import {enrolMember} from './enrolMember';
import {saveLoyalty} from './saveLoyalty';
import {saveMember} from './saveMember';

export const memberOperations = {
  'member.enrol': enrolMember,
  'member.save': saveMember,
  'points.adjust': adjustPoints,
  'loyalty.save': saveLoyalty,
};

import * as z from 'zod';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {mustResolveMember, requireActiveMember} from '../points';
import {memberFields} from '../records';

export const saveMember = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['crm'],
  schema: z.object({id: field.id, changes: memberFields.partial()}),
  reads: ({data}) => [keyOf('member', data.id)],
  guard: ({data}, books) => requireActiveMember(books, data.id),
  effect({data: {id, changes}}, books) {
    const member = mustResolveMember(books, id);
    // Refusing it would park the operation, and so keep the erased name on the sending device.
    if (member.erased) return;
    const holders = changes.phone ? books.children('member', changes.phone) : [];
    if (holders.some(holder => holder.id !== member.id)) throw new Refusal('phone_taken');
    books.put('member', {...member, ...changes});
  },
});

import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {memberFields} from '../records';

export const enrolMember = defineOperation({
  class: 'fact',
  version: 1,
  permissions: ['sell', 'crm'],
  schema: memberFields.extend({id: field.id}),
  reads: ({data}) => [keyOf('member', data.id)],
  guard({data}, books) {
    if (books.children('member', data.phone).length > 0) throw new Refusal('phone_taken');
  },
  effect({data: {id, name, phone}, at}, books) {
    // An erased member leaves a blank record under the id, which a resent enrolment must not fill.
    if (books.get('member', id)) return;
    const [first] = books.children('member', phone);
    // An alias holds no name or number, so erasing the member leaves nothing behind in it.
    const person = first ? {name: '', phone: '', aliasOf: first.id} : {name, phone, aliasOf: null};
    books.put('member', {id, ...person, points: 0, joinedAt: at, erased: false});
  },
});

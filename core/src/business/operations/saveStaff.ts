import * as z from 'zod';
import {mustGet} from '../../operations/books';
import {defineOperation} from '../../operations/defineOperation';
import {Refusal} from '../../operations/refusal';
import {keyOf} from '../../records';
import * as field from '../../records/fields';
import {accessChanged} from '../accounts';
import type {Grant} from '../permissions';
import {staffFields} from '../records';

const grantOf = ({role, extraPermissions, outletIds}: Grant): Grant => ({
  role,
  extraPermissions: [...extraPermissions].sort(),
  outletIds: [...outletIds].sort(),
});

/** Changes an employee's rights. People join through an invite, and the owner's rights are fixed. */
export const saveStaff = defineOperation({
  class: 'request',
  version: 1,
  permissions: ['manage'],
  schema: z.object({id: field.id, changes: staffFields.partial()}),
  reads: ({data}) => [
    keyOf('staff', data.id),
    ...(data.changes.outletIds ?? []).map(id => keyOf('outlet', id)),
  ],
  effect({data: {id, changes}}, books) {
    const previous = mustGet(books, 'staff', id);
    if (previous.erased) throw new Refusal('not_found', {kind: 'staff'});
    if (previous.role === 'owner') throw new Refusal('owner_is_fixed');
    for (const outletId of changes.outletIds ?? []) mustGet(books, 'outlet', outletId);

    const next = {...previous, ...changes};
    const past = new Map(
      [...previous.pastGrants, previous].map(grantOf).map(grant => [JSON.stringify(grant), grant]),
    );
    past.delete(JSON.stringify(grantOf(next)));
    books.put('staff', {...next, pastGrants: [...past.values()]});
    books.announce(accessChanged(id));
  },
});

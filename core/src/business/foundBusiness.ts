import type * as z from 'zod';
import type {Books} from '../operations/books';
import type {newBusinessSchema} from './accounts';
import {OUTLET_DEFAULTS} from './records';

export const FIRST_NAMES = {
  en: {terminal: 'Till 1', priceLevel: 'Retail'},
  id: {terminal: 'Kasir 1', priceLevel: 'Eceran'},
};

export interface Founding extends z.output<typeof newBusinessSchema> {
  ids: {business: string; outlet: string; terminal: string; priceLevel: string};
  owner: {id: string; name: string};
  at: number;
  demo: boolean;
}

/** Writes the least that a business needs to make a sale. */
export function foundBusiness(books: Books, {ids, owner, ...founding}: Founding): void {
  const names = FIRST_NAMES[founding.language];
  books.put('business', {
    id: ids.business,
    name: founding.name,
    brandColor: null,
    ownerId: owner.id,
    currency: 'IDR',
    createdAt: founding.at,
    deletionRequestedAt: null,
    demo: founding.demo,
  });
  books.put('staff', {
    ...owner,
    role: 'owner',
    extraPermissions: [],
    outletIds: [],
    active: true,
    pastGrants: [],
  });
  books.put('outlet', {
    ...OUTLET_DEFAULTS,
    id: ids.outlet,
    name: founding.outletName,
    timeZone: founding.timeZone,
  });
  books.put('terminal', {
    id: ids.terminal,
    outletId: ids.outlet,
    name: names.terminal,
    active: true,
  });
  books.put('priceLevel', {id: ids.priceLevel, name: names.priceLevel, position: 0, hidden: false});
}

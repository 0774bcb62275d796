import {sortedByName, worksAt} from '@pos/core';
import type {StaffCaller} from '../accounts/caller';
import {listLiveRecords} from '../records/read';
import type {Services} from '../services';

/** The caller's outlets by name, closed ones included. */
export async function outletsOf({db}: Services, caller: StaffCaller) {
  const outlets = await listLiveRecords(db, caller.businessId, 'outlet');
  return sortedByName(outlets.filter(outlet => worksAt(caller.staff, outlet.id)));
}

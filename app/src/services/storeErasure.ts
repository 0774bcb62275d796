import {operationScrubber, type ErasedIds, type Erasure} from '@pos/core';
import type {DeviceStore} from '../sync/deviceStore';
import {Folder, type KeyValue} from '../sync/keyValue';
import type {ServerClient} from '../sync/serverClient';

const SCRUBBED_KEY = 'scrubbed';

/**
 * The server rewrites an erased customer's records, and a pull brings those. This clears the rest: the
 * operations that the device keeps, and through `alsoForget` whatever else the app holds.
 */
export async function scrubErasedCustomers(
  store: DeviceStore,
  alsoForget?: (erasures: Erasure[]) => Promise<void>,
): Promise<void> {
  const erasures = store.list('erasure');
  if (erasures.length === 0) return;
  const folder = new Folder(store.options.storage, store.options.businessId);
  // An erasure gains ids when a stale till sends more of that customer's orders.
  const [scrubbed = {}] = await folder.readJson<Record<string, number>>([SCRUBBED_KEY]);
  const news = erasures.filter(({id, ids}) => scrubbed[id] !== ids.length);
  if (news.length === 0) return;

  await store.rewriteOperations(operationScrubber(news));
  await store.prune();
  await alsoForget?.(news);
  const counts = Object.fromEntries(erasures.map(({id, ids}) => [id, ids.length]));
  await folder.commit({entries: {[SCRUBBED_KEY]: JSON.stringify(counts)}, stored: () => undefined});
}

/** For a device on which nobody is left to pull the change. */
export async function renameErasedStaff(store: DeviceStore, people: ErasedIds['people']) {
  const changes = people.flatMap(({id, formerName: name}) => {
    const staff = store.get('staff', id);
    if (!staff || staff.erased) return [];
    return {kind: 'staff', id, record: {...staff, name, active: false, erased: true}};
  });
  if (changes.length > 0) await store.amend(changes);
}

/** Only a server that names an id counts. No answer, an error or a 401 rejects, and so wipes nothing. */
export async function askWhatWasDeleted(
  client: ServerClient,
  {businessId, personIds}: {businessId: string; personIds: string[]},
) {
  const {businessIds, people} = await client.request<ErasedIds>({
    method: 'POST',
    path: '/privacy/erased',
    body: {businessIds: [businessId], personIds},
    anonymous: true,
  });
  return {business: businessIds.includes(businessId), people};
}

/** Close the business's store first, or a late write could put something back. */
export async function removeBusinessKeys(storage: KeyValue, businessId: string): Promise<void> {
  const folder = new Folder(storage, businessId);
  await folder.remove(await folder.keys());
}

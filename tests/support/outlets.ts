import {randomUUID} from 'node:crypto';
import {newOutletIntents, OUTLET_DEFAULTS, type Outlet} from '@pos/core';
import type {TestTill} from './testTill';

/** Opens another outlet as the form does, from the owner's till. */
export async function openOutlet(
  till: TestTill,
  settings: Partial<Outlet> & {name: string},
  modelId?: string,
) {
  const outletId = randomUUID();
  const terminalId = randomUUID();
  const intents = newOutletIntents({
    fields: {...OUTLET_DEFAULTS, ...settings},
    language: 'en',
    modelId,
    products: till.store.list('product'),
    idAt: index => [outletId, terminalId][index] ?? randomUUID(),
  });
  await till.store.submit(till.person.sub, intents);
  await till.sync();
  return {outletId, terminalId};
}

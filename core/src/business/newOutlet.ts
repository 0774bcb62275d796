import type {Product} from '../catalogue/records';
import type {Intent} from '../operations/registry';
import type {Language} from '../time';
import {FIRST_NAMES} from './foundBusiness';
import {differsAt, MOST_PRODUCTS_PER_COPY} from './operations/copyOutletPrices';
import type {Outlet} from './records';

interface NewOutlet {
  fields: Omit<Outlet, 'id'>;
  language: Language;
  /** The outlet whose price overrides and availability it starts with. */
  modelId?: string;
  products: readonly Product[];
  /** The id of each operation in turn. The outlet takes the first, and its terminal the second. */
  idAt(index: number): string;
}

/** The operations that open an outlet with a first terminal, ready to sell. */
export function newOutletIntents({fields, language, modelId, products, idAt}: NewOutlet): Intent[] {
  const outletId = idAt(0);
  const terminal = {outletId, name: FIRST_NAMES[language].terminal};
  const intents: Intent[] = [
    {id: outletId, kind: 'outlet.save', data: {id: outletId, changes: fields}},
    {id: idAt(1), kind: 'terminal.save', data: {id: idAt(1), changes: terminal}},
  ];
  if (!modelId) return intents;

  const ids = products.filter(product => differsAt(product, modelId)).map(product => product.id);
  for (let start = 0; start < ids.length; start += MOST_PRODUCTS_PER_COPY) {
    const productIds = ids.slice(start, start + MOST_PRODUCTS_PER_COPY);
    intents.push({
      id: idAt(intents.length),
      kind: 'outlet.copyPrices',
      data: {fromId: modelId, toId: outletId, productIds},
    });
  }
  return intents;
}

import {
  countedQuantity,
  field,
  parseQuantity,
  parseRupiah,
  type Intent,
  type StockItem,
} from '@pos/core';
import type {DraftLine, StockDraft} from '../../features/stockDrafts';
import type {TextKey} from '../../i18n/allTexts';

export const FORM_KINDS = ['purchase', 'take', 'transfer', 'adjust'] as const;
export type FormKind = (typeof FORM_KINDS)[number];

/** A purchase's typed costs, by variant. */
export type Costs = Partial<Record<string, string>>;

export interface ReadLine extends StockItem {
  /** Not signed. */
  qtyMilli: number;
  unitCost: number | null;
  line: DraftLine;
  errors: Partial<Record<'quantity' | 'cost' | 'reason', TextKey>>;
}

function numberError(
  typed: string,
  value: number | null,
  rule: typeof field.quantity,
  unreadable: TextKey,
): TextKey | undefined {
  if (value === null) return typed.trim() === '' ? 'invalid.required' : unreadable;
  if (!rule.safeParse(value).success) return value > 0 ? 'invalid.tooLarge' : 'invalid.tooSmall';
}

export function readLine(kind: FormKind, line: DraftLine, costs: Costs): ReadLine {
  const {productId, variantId, quantity, reason} = line;
  const cost = kind === 'purchase' ? (costs[variantId] ?? '').trim() : '';
  const qtyMilli = parseQuantity(quantity);
  const unitCost = parseRupiah(cost);
  const rule = kind === 'take' ? countedQuantity : field.quantity;
  const errors: ReadLine['errors'] = {
    quantity: numberError(quantity, qtyMilli, rule, 'invalid.quantity'),
    cost: cost === '' ? undefined : numberError(cost, unitCost, field.rupiah, 'invalid.money'),
    reason: kind === 'adjust' && reason.trim() === '' ? 'invalid.required' : undefined,
  };
  return {productId, variantId, qtyMilli: qtyMilli ?? 0, unitCost, line, errors};
}

export const isFaulty = ({errors}: ReadLine) => Object.values(errors).some(Boolean);

/** What this outlet would hold once the line is saved. */
export function stockAfter(kind: FormKind, {qtyMilli, line}: ReadLine, onHand: number): number {
  if (kind === 'take') return qtyMilli;
  const adds = kind === 'purchase' || (kind === 'adjust' && line.adds);
  return onHand + (adds ? qtyMilli : -qtyMilli);
}

export function intentOf(
  kind: FormKind,
  {id, note}: StockDraft,
  read: ReadLine[],
  toOutletId: string,
): Intent {
  const linesWith = <Rest>(rest: (line: ReadLine) => Rest) =>
    read.map(line => ({productId: line.productId, variantId: line.variantId, ...rest(line)}));
  switch (kind) {
    case 'purchase': {
      const lines = linesWith(({qtyMilli, unitCost}) => ({qtyMilli, unitCost}));
      return {id, kind: 'stock.purchase', data: {note, lines}};
    }
    case 'take': {
      const lines = linesWith(({qtyMilli, line}) => ({countedMilli: qtyMilli, countedAt: line.at}));
      return {id, kind: 'stock.take', data: {note, lines}};
    }
    case 'transfer': {
      const lines = linesWith(({qtyMilli}) => ({qtyMilli}));
      return {id, kind: 'stock.transfer', data: {toOutletId, note, lines}};
    }
    case 'adjust': {
      const lines = linesWith(one => ({
        qtyMilli: stockAfter(kind, one, 0),
        reason: one.line.reason,
      }));
      return {id, kind: 'stock.adjust', data: {lines}};
    }
  }
}

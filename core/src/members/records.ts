import * as z from 'zod';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';
import {phoneField} from './phone';

export const memberFields = z.object({name: field.name, phone: phoneField});

export interface Member {
  id: string;
  name: string;
  /** As `normalizePhone` gives it, such as 62812…; empty on an alias, and once erased. */
  phone: string;
  /** The running sum of the member's point entries. */
  points: number;
  joinedAt: number;
  /** Set when the same number was enrolled twice: this id stands for that member. */
  aliasOf: string | null;
  erased: boolean;
}

export interface PointEntry {
  id: string;
  memberId: string;
  outletId: string;
  delta: number;
  cause: 'earned' | 'redeemed' | 'reversed' | 'adjusted';
  reason: string;
  saleId: string | null;
  at: number;
  day: string;
  by: string;
}

const MOST_POINTS = 1_000_000_000;

export const adjustmentFields = z.object({
  delta: z
    .int()
    .min(-MOST_POINTS)
    .max(MOST_POINTS)
    .refine(delta => delta !== 0, 'must not be 0'),
  reason: field.name,
});

/** A page of a member's ledger, newest first. */
export interface PointHistory {
  entries: PointEntry[];
  more: boolean;
}

/** Rupiah spent per point earned, and rupiah per point redeemed. 0 turns either off. */
export const loyaltyFields = z.object({earnPer: field.rupiah, redeemValue: field.rupiah});
export type LoyaltySettings = z.infer<typeof loyaltyFields> & {id: string};
/** A business has one such record. */
export const LOYALTY_ID = '00000000-0000-0000-0000-000000000000';

export const memberKinds = {
  member: defineKind<Member>({
    reach: 'business',
    parent: member => member.aliasOf ?? (member.phone || null),
  }),
  pointEntry: defineKind<PointEntry>({
    reach: 'server',
    filedOn: entry => entry.day,
    parent: entry => entry.memberId,
  }),
  loyalty: defineKind<LoyaltySettings>({reach: 'business'}),
};

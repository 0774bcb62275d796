import * as z from 'zod';
import {defineKind} from '../records/defineKind';
import * as field from '../records/fields';
import {TIME_ZONES} from '../time';
import {EMPLOYEE_ROLES, GRANTABLE_PERMISSIONS, type Grant} from './permissions';

export const businessFields = z.object({
  name: field.name,
  brandColor: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .nullable(),
});

export interface Business extends z.infer<typeof businessFields> {
  id: string;
  ownerId: string;
  currency: 'IDR';
  createdAt: number;
  deletionRequestedAt: number | null;
  /** Made by the `demo` command. Only such a business may use the stand-in QRIS provider. */
  demo: boolean;
}

export const outletFields = z.object({
  name: field.name,
  address: field.note,
  receiptFooter: field.note,
  taxBps: field.basisPoints,
  taxLabel: field.label,
  timeZone: z.enum(TIME_ZONES),
  dayCutoffMinutes: z
    .int()
    .min(0)
    .max(24 * 60 - 1),
  /** A final cash payment is rounded down to a multiple of this; 0 is off. */
  cashRounding: z.literal([0, 100, 500]),
  active: z.boolean(),
});
export type Outlet = z.infer<typeof outletFields> & {id: string};

export const OUTLET_DEFAULTS = {
  address: '',
  receiptFooter: '',
  taxBps: 0,
  taxLabel: '',
  timeZone: 'WIB',
  dayCutoffMinutes: 0,
  cashRounding: 0,
  active: true,
} satisfies Partial<Outlet>;

export const terminalFields = z.object({outletId: field.id, name: field.name, active: z.boolean()});
export type Terminal = z.infer<typeof terminalFields> & {id: string};

export const grantFields = z.object({
  role: z.enum(EMPLOYEE_ROLES),
  extraPermissions: z.array(z.enum(GRANTABLE_PERMISSIONS)).max(GRANTABLE_PERMISSIONS.length),
  outletIds: z.array(field.id).min(1).max(500),
});
export const staffFields = grantFields.extend({active: z.boolean()});

/** `id` is also the id of the person's account. */
export interface Staff extends Grant {
  id: string;
  name: string;
  active: boolean;
  /** The person deleted their account. The name is then a numbered stand-in. */
  erased?: boolean;
  /** Earlier rights, under which facts queued at the time are still accepted. */
  pastGrants: Grant[];
}

export const businessKinds = {
  business: defineKind<Business>({reach: 'business'}),
  outlet: defineKind<Outlet>({reach: 'business'}),
  terminal: defineKind<Terminal>({
    reach: 'business',
    parent: terminal => (terminal.active ? terminal.outletId : null),
  }),
  staff: defineKind<Staff>({reach: 'business'}),
};

import * as z from 'zod';
import type {Announcement} from '../operations/books';
import * as field from '../records/fields';
import {TIME_ZONES, type TimeZone} from '../time';
import type {Role} from './permissions';
import type {Outlet, Terminal} from './records';

export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordField = field.text(200).min(8);

export const loginSchema = z.object({
  email: emailField,
  password: field.text(200).min(1),
  /** A secret that one installation keeps. Sign-ins that share it count as one device. */
  deviceKey: field.text(200).min(32).optional(),
});

export const registerSchema = loginSchema.extend({password: newPasswordField, name: field.name});

export const passwordChangeSchema = z.object({
  currentPassword: loginSchema.shape.password,
  newPassword: newPasswordField,
});

export const refreshSchema = z.object({refreshToken: field.text(200)});

const ZONE_NAMES: Record<string, TimeZone> = {
  ...Object.fromEntries(TIME_ZONES.map(zone => [zone, zone])),
  'Asia/Jakarta': 'WIB',
  'Asia/Pontianak': 'WIB',
  'Asia/Makassar': 'WITA',
  'Asia/Jayapura': 'WIT',
};

export const newBusinessSchema = z.object({
  name: field.name,
  outletName: field.name,
  timeZone: z.enum(Object.keys(ZONE_NAMES)).transform(zone => ZONE_NAMES[zone] ?? 'WIB'),
  /** For the names of the first terminal and price level. */
  language: z.enum(['en', 'id']).default('en'),
});

export const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export type Tokens = z.infer<typeof tokensSchema>;

/** The access token's claims. They are for display: the server reads current rights each time. */
export interface AccessClaims {
  sub: string;
  sessionId: string;
  deviceId: string;
  name: string;
  businessId: string | null;
  role: Role | null;
  outletIds: string[];
}

export interface OutletChoice extends Outlet {
  terminals: Terminal[];
}

export const accountTopic = (accountId: string) => `account:${accountId}`;

/** Closes a person's sockets on every server. Each reconnects only with the rights it has now. */
export const accessChanged = (accountId: string): Announcement => ({
  topic: accountTopic(accountId),
  event: 'access:changed',
  payload: {},
});

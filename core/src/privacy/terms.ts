import * as z from 'zod';
import {loginSchema} from '../business/accounts';
import {DAY_MS, HOUR_MS, type Language} from '../time';

export const DELETION_GRACE_DAYS = 30;
export const REQUEST_OVERDUE_MS = 48 * HOUR_MS;

export const purgeTime = (requestedAt: number) => requestedAt + DELETION_GRACE_DAYS * DAY_MS;

/** What a customer is given to quote, such as `3F9A-27C1`. */
export const referenceOf = (id: string) => `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();

export const formerEmployeeName = (number: number, language: Language) =>
  `${language === 'id' ? 'Mantan karyawan' : 'Former employee'} ${number}`;

export const languageChoice = z.object({language: z.enum(['en', 'id']).default('en')});
export const passwordConfirmation = loginSchema.pick({password: true});
export const accountCredentials = loginSchema.pick({email: true, password: true});

/** Of the ids that a device asked about, those that were deleted for good. */
export interface ErasedIds {
  businessIds: string[];
  people: {id: string; formerName: string}[];
}

export interface ExportLink {
  path: string;
  name: string;
}

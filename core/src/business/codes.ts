import * as z from 'zod';
import * as field from '../records/fields';
import {DAY_MS} from '../time';
import {emailField, registerSchema} from './accounts';
import type {Role} from './permissions';
import {grantFields} from './records';

/** Crockford's base 32, which has no letters that pass for digits. */
export const ACCESS_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const ACCESS_CODE_LENGTH = 12;
export const ACCESS_CODE_LIFETIME_MS = 7 * DAY_MS;

/** An invite or password-reset code, as people type it: in any case, with or without dashes. */
export const accessCodeField = field
  .text(64)
  .overwrite(typed =>
    typed.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'),
  )
  .regex(new RegExp(`^[${ACCESS_CODE_ALPHABET}]{${ACCESS_CODE_LENGTH}}$`));

export const formatAccessCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');

/** The code is in the fragment, which browsers send to no server and so to no log. */
export const accessCodeLink = (serverUrl: string, code: string) =>
  `${serverUrl.replace(/\/+$/, '')}/#code=${code}`;

export const inviteSchema = grantFields.extend({email: emailField});
export const codeLookupSchema = z.object({code: accessCodeField});
export const resetSchema = registerSchema
  .pick({password: true, deviceKey: true})
  .extend({code: accessCodeField});
/** Someone who has an account gives its password, and needs no name. */
export const joinSchema = resetSchema.extend({name: field.name.optional()});

export interface IssuedCode {
  code: string;
  expiresAt: number;
  /** Where links should lead, when the operator has set it. */
  publicUrl: string | null;
}

export interface Invite extends z.infer<typeof inviteSchema> {
  id: string;
  expiresAt: number;
}

export type CodePurpose =
  | {purpose: 'invite'; email: string; businessName: string; role: Role; hasAccount: boolean}
  | {purpose: 'reset'; email: string};

export interface StaffDirectory {
  /** By staff id. Addresses are never pulled to devices. */
  emails: Record<string, string>;
  invites: Invite[];
}

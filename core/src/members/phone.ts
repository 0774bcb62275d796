import * as z from 'zod';

/** The digits of a whole or partly typed number, with Indonesia's code in place of the first 0. */
export const phoneDigits = (typed: string) =>
  typed.replace(/\D/g, '').replace(/^(0062|620?|0)/, '62');

/**
 * `0812…`, `812…`, `62812…` and `+62 812-…` all give `62812…`. A foreign number needs its `+`.
 * Null when the text is not a phone number. A result, given again, is unchanged.
 */
export function normalizePhone(typed: string): string | null {
  const compact = typed.replace(/[\s().-]/g, '');
  if (/^\+(?!62)[1-9]\d{7,14}$/.test(compact)) return compact;
  const national = /^(?:(?:\+|00)?620?|0|(?=8))([1-9]\d{7,11})$/.exec(compact)?.[1];
  return national ? `62${national}` : null;
}

/** As Indonesians write it: `0812-3456-7890`. */
export const formatPhone = (phone: string) =>
  phone.startsWith('62') ? `0${phone.slice(2)}`.replace(/^(\d{4})(\d{4})(?=\d)/, '$1-$2-') : phone;

export const phoneField = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const phone = normalizePhone(typed);
    if (phone === null) context.addIssue('must be a phone number');
    return phone ?? z.NEVER;
  });

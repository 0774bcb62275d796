import * as z from 'zod';
import {translate} from '../i18n/useText';

const SECURE = /^https:\/\/[^\s/@]+(\/\S*)?$/i;
const THIS_MACHINE = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

/** A server's address as typed. Plain HTTP is taken only for this machine. */
export const serverAddress = z
  .string()
  .trim()
  .transform(typed => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
  .refine(url => SECURE.test(url) || THIS_MACHINE.test(url), {
    error: () => translate('auth.serverInvalid'),
  });

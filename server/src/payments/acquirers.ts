import {createPublicKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import * as z from 'zod';
import {OperatorError} from '../settings';
import {QRIS_CAP} from './provider';
import {STAND_IN} from './standIn';

const path = z.string().regex(/^\/\S*$/, 'must start with /');

const address = z
  .url({protocol: /^https?$/, abort: true})
  .refine(
    url => /^(https:|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/.test(url),
    'must use https, unless it is on this machine',
  )
  .transform(url => url.replace(/\/+$/, ''));

const publicKey = z.string().transform((pem, context) => {
  try {
    return createPublicKey(pem);
  } catch {
    context.addIssue('must be a public key in PEM form');
    return z.NEVER;
  }
});

const acquirerSchema = z.strictObject({
  id: z
    .string()
    .regex(/^[a-z0-9-]{1,40}$/, 'must be lower-case letters, digits and dashes')
    .refine(id => id !== STAND_IN, 'is reserved'),
  name: z.string().min(1).max(100),
  baseUrl: address,
  paths: z
    .strictObject({
      token: path.default('/v1.0/access-token/b2b'),
      generate: path.default('/v1.0/qr/qr-mpm-generate'),
      query: path.default('/v1.0/qr/qr-mpm-query'),
      cancel: path.nullable().default('/v1.0/qr/qr-mpm-cancel'),
    })
    .prefault({}),
  signing: z.enum(['symmetric', 'asymmetric']),
  notify: z
    .discriminatedUnion('mode', [
      z.strictObject({mode: z.literal('rsa'), publicKey}),
      z.strictObject({mode: z.literal('hmac')}),
    ])
    .optional(),
  channelId: z.string().min(1).max(5),
  externalId: z.enum(['random', 'reference']).default('random'),
  headers: z.record(z.string(), z.string()).default({}),
  extraFields: z
    .partialRecord(z.enum(['generate', 'query', 'cancel']), z.record(z.string(), z.json()))
    .default({}),
  validityMarginSeconds: z.int().min(0).max(3600).default(0),
  maxAmount: z.int().min(1).default(QRIS_CAP),
  timeoutMs: z.int().min(100).max(12_000).default(8000),
});
export type Acquirer = z.output<typeof acquirerSchema>;

const listSchema = z
  .array(acquirerSchema)
  .refine(list => new Set(list.map(({id}) => id)).size === list.length, 'ids must differ');

/** Only the operator names addresses, so no user can aim the server at one. */
export function readAcquirers(file: string): Acquirer[] {
  try {
    return listSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new OperatorError(`QRIS_ACQUIRERS (${file}): ${problem}`);
  }
}

export const needsSecret = ({signing, notify}: Acquirer) =>
  signing === 'symmetric' || notify?.mode === 'hmac';

export const notifyPathOf = ({id}: Acquirer) => `/acquirers/${id}/v1.0/qr/qr-mpm-notify`;

import type {FastifyRequest} from 'fastify';
import type {Api} from '../../http/api';
import type {Services} from '../../services';
import {notifyPathOf, type Acquirer} from '../acquirers';
import {gatewayOf} from '../gateway';
import {checkSoon} from '../watchCodes';
import {notificationSchema} from './messages';
import {isRsaOf, minify, stringToSign} from './signatures';

const ANSWERS = {
  accepted: ['2005200', 'Successful'],
  malformed: ['4005200', 'Bad Request'],
  unsigned: ['4015200', 'Unauthorized. Invalid Signature'],
  unknown: ['4045201', 'Transaction Not Found'],
  wrongAmount: ['4045213', 'Invalid Amount'],
} as const;

function readNotification(body: string) {
  try {
    return notificationSchema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

/** A notification pays nothing. It only makes the server ask the acquirer now rather than later. */
async function receive(
  services: Services,
  acquirer: Acquirer,
  request: FastifyRequest,
): Promise<keyof typeof ANSWERS> {
  const {notify} = acquirer;
  const body = String(request.body ?? '');
  const header = (name: string) => String(request.headers[name] ?? '');
  const signature = header('x-signature');
  const prefix = new URL(services.settings.PUBLIC_URL ?? 'http://localhost').pathname;
  const call = {
    path: prefix.replace(/\/$/, '') + request.url,
    timestamp: header('x-timestamp'),
    token: notify?.mode === 'hmac' ? header('authorization').replace(/^Bearer /i, '') : undefined,
  };
  const texts = [body, minify(body)].map(form => stringToSign({...call, body: form}));
  if (notify?.mode === 'rsa' && !texts.some(text => isRsaOf(text, notify.publicKey, signature)))
    return 'unsigned';

  const {
    originalPartnerReferenceNo: ours,
    originalReferenceNo: theirs,
    amount,
  } = readNotification(body) ?? {};
  const reference = ours || theirs;
  if (!reference) return 'malformed';
  const watch = await services.db
    .selectFrom('qris_watches')
    .selectAll()
    .where('acquirer_id', '=', acquirer.id)
    .where(ours ? 'reference' : 'provider_ref', '=', reference)
    .executeTakeFirst();

  if (notify?.mode === 'hmac') {
    // The secret is the merchant's, so only the code says whose it is.
    const provider = watch && (await gatewayOf(services).snapProviderOf(watch.business_id));
    if (!texts.some(text => provider?.signedWithSecret(text, signature))) return 'unsigned';
  }
  if (!watch) return 'unknown';
  if (amount !== undefined && amount !== watch.amount) return 'wrongAmount';
  await checkSoon(services, watch);
  return 'accepted';
}

export async function notifyRoutes(api: Api, services: Services) {
  const notifying = gatewayOf(services).acquirers.filter(acquirer => acquirer.notify);
  await api.register(async scope => {
    // The signature covers the bytes as they were sent.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', {parseAs: 'string'}, (_request, body, done) =>
      done(null, body),
    );
    for (const acquirer of notifying) {
      scope.post(
        notifyPathOf(acquirer),
        {
          config: {access: 'public'},
          bodyLimit: 20_000,
          schema: {description: `SNAP payment notifications from ${acquirer.name}.`},
        },
        async (request, reply) => {
          const [responseCode, responseMessage] =
            ANSWERS[await receive(services, acquirer, request)];
          return reply.code(Number(responseCode.slice(0, 3))).send({responseCode, responseMessage});
        },
      );
    }
  });
}

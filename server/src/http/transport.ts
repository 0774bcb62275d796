import {readFileSync} from 'node:fs';
import {createSecureContext} from 'node:tls';
import helmet from '@fastify/helmet';
import type {FastifyRequest} from 'fastify';
import {isLoopback, OperatorError, type Settings} from '../settings';
import type {Api} from './api';
import {ApiError} from './errors';

/** In PEM. `authority` is the local one, which devices download in order to trust it. */
export interface Tls {
  cert: string;
  key: string;
  authority?: string;
}

export const AUTHORITY_PATH = '/authority.crt';

/** The operator's certificate, or none where plain HTTP is safe: on loopback, or behind a TLS proxy. */
export function configuredTls({HOST, TLS_CERT, TLS_KEY, TLS_PROXY}: Settings): Tls | undefined {
  if (!TLS_CERT && !TLS_KEY) {
    if (isLoopback(HOST) || TLS_PROXY) return undefined;
    throw new OperatorError(
      [
        `HOST ${HOST} can be reached from other machines, so it needs HTTPS. Do one of these:`,
        '  start with --lan, for tills on this network',
        '  set TLS_CERT and TLS_KEY to a certificate and its key',
        '  set TLS_PROXY to the address of a proxy that provides HTTPS',
      ].join('\n'),
    );
  }
  if (!TLS_CERT || !TLS_KEY) throw new OperatorError('Set both TLS_CERT and TLS_KEY, or neither.');
  try {
    const tls = {cert: readFileSync(TLS_CERT, 'utf8'), key: readFileSync(TLS_KEY, 'utf8')};
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(`Cannot use TLS_CERT and TLS_KEY: ${(error as Error).message}`);
  }
}

/** Fastify believes a forwarded protocol only from the declared proxy. */
function travelledSafely({protocol, headers, socket, url}: FastifyRequest): boolean {
  if (protocol === 'https' || url === '/health') return true;
  const fromThisMachine = isLoopback(socket.remoteAddress ?? '');
  return fromThisMachine && (headers['x-forwarded-proto'] ?? 'https') === 'https';
}

export async function protectTransport(api: Api, tls: Tls | undefined): Promise<void> {
  await api.register(helmet, {
    xFrameOptions: {action: 'deny'},
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode reader is WebAssembly, and react-native-web writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  api.addHook('onRequest', async request => {
    if (!travelledSafely(request)) {
      throw new ApiError(403, 'https_required', 'Use this server’s https:// address.');
    }
  });
  if (tls?.authority) {
    api.get(AUTHORITY_PATH, {config: {access: 'public'}, schema: {hide: true}}, (_request, reply) =>
      reply.type('application/x-x509-ca-cert').send(tls.authority),
    );
  }
}

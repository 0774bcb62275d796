import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {LogController, type FastifyBaseLogger} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {guardRoutes} from '../accounts/guard';
import {AREAS} from '../areas';
import {serveSocket} from '../realtime/socket';
import type {Services} from '../services';
import type {Api} from './api';
import {notFound, replyWithError} from './errors';
import {protectTransport, type Tls} from './transport';
import {serveWebApp} from './webApp';

export interface ApiOptions {
  /** The built web app. Without it only the API is served. */
  webRoot?: string;
  /** Without it the server speaks plain HTTP. */
  tls?: Tls;
  /** Runs before any route is added. Tests use it to watch and disturb requests. */
  prepare?(api: Api): void;
}

export async function buildApi(
  services: Services,
  {webRoot, tls, prepare}: ApiOptions = {},
): Promise<Api> {
  const api = Fastify({
    https: tls ? {cert: tls.cert, key: tls.key} : null,
    trustProxy: services.settings.TLS_PROXY ?? false,
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({disableRequestLogging: true}),
    forceCloseConnections: 'idle',
    frameworkErrors: (error, request, reply) => void replyWithError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(replyWithError);
  api.setNotFoundHandler((request, reply) => replyWithError(notFound('address'), request, reply));
  api.addHook('onResponse', async ({log, method, routeOptions}, {statusCode, elapsedTime}) => {
    const level = statusCode < 400 && method === 'GET' ? 'debug' : 'info';
    log[level](
      {method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)},
      'request',
    );
  });
  // Scripts often call every request JSON, and Fastify would refuse those that have no body.
  api.addHook('onRequest', async ({raw: {headers}}) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (!hasBody) delete headers['content-type'];
  });
  prepare?.(api);

  await protectTransport(api, tls);
  await api.register(rateLimit, {global: false});
  await api.register(swagger, {
    openapi: {
      info: {title: 'Multi Outlet POS', version: '1'},
      components: {
        securitySchemes: {bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}},
      },
    },
    transform: jsonSchemaTransform,
  });
  if (webRoot) await serveWebApp(api, webRoot);
  await guardRoutes(api, services);

  api.get('/health', {config: {access: 'public'}}, async () => {
    await services.db.selectFrom('secrets').select('name').limit(1).execute();
    return {status: 'ok'};
  });
  api.get('/openapi.json', {config: {access: 'public'}}, () => api.swagger());
  await serveSocket(api, services, AREAS);
  for (const area of AREAS) await area.routes?.(api, services);
  return api;
}

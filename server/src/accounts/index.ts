import {loginSchema, refreshSchema, registerSchema, tokensSchema} from '@pos/core';
import type {Area} from '../area';
import {limitAttempts, PER_ADDRESS} from '../http/attempts';
import {checkPassword, createAccount} from './passwords';
import {deviceIdOf, endSession, refreshSession, startSession} from './sessions';
import {accountMigrations} from './tables';

export const accountsArea: Area = {
  migrations: accountMigrations,
  routes(api, services) {
    const config = {access: 'public', rateLimit: PER_ADDRESS} as const;
    const response = {200: tokensSchema};

    api.post('/auth/register', {config, schema: {body: registerSchema, response}}, async ({body}) =>
      startSession(
        api,
        services,
        await createAccount(services.db, body),
        deviceIdOf(body.deviceKey),
      ),
    );

    const preHandler = limitAttempts(api, ({body}) => (body as {email: string}).email);
    api.post(
      '/auth/login',
      {config, preHandler, schema: {body: loginSchema, response}},
      async ({body}) => {
        const accountId = await checkPassword(services.db, {email: body.email}, body.password);
        return startSession(api, services, accountId, deviceIdOf(body.deviceKey));
      },
    );

    api.post('/auth/refresh', {config, schema: {body: refreshSchema, response}}, ({body}) =>
      refreshSession(api, services, body.refreshToken),
    );

    api.post('/auth/logout', {config, schema: {body: refreshSchema}}, async ({body}) => {
      await endSession(services, body.refreshToken);
      return {};
    });
  },
};

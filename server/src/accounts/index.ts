import {
  codeLookupSchema,
  HOUR_MS,
  joinSchema,
  loginSchema,
  passwordChangeSchema,
  refreshSchema,
  registerSchema,
  resetSchema,
  tokensSchema,
  type CodePurpose,
} from '@pos/core';
import type {Area} from '../area';
import type {Api} from '../http/api';
import {limitAttempts, PER_ADDRESS} from '../http/attempts';
import type {Services} from '../services';
import {dropExpiredCodes, invalidCode} from './codes';
import {accountCaller} from './guard';
import {acceptInvite, describeInvite} from './invites';
import {checkPassword, createAccount} from './passwords';
import {findReset, redeemReset, replacePassword, resetPasswordCommand} from './resets';
import {
  deviceIdOf,
  digest,
  endSessions,
  endSessionsOfDeactivated,
  refreshSession,
  startSession,
} from './sessions';
import {accountMigrations} from './tables';

const config = {access: 'public', rateLimit: PER_ADDRESS} as const;
const response = {200: tokensSchema};

function signInRoutes(api: Api, services: Services) {
  api.post('/auth/register', {config, schema: {body: registerSchema, response}}, async ({body}) =>
    startSession(api, services, await createAccount(services.db, body), deviceIdOf(body.deviceKey)),
  );

  api.post(
    '/auth/login',
    {
      config,
      preHandler: limitAttempts(api, ({body}) => (body as {email: string}).email),
      schema: {body: loginSchema, response},
    },
    async ({body}) => {
      const accountId = await checkPassword(services.db, {email: body.email}, body.password);
      return startSession(api, services, accountId, deviceIdOf(body.deviceKey));
    },
  );

  api.post('/auth/refresh', {config, schema: {body: refreshSchema, response}}, ({body}) =>
    refreshSession(api, services, body.refreshToken),
  );

  api.post('/auth/logout', {config, schema: {body: refreshSchema}}, async ({body}) => {
    await endSessions(services, where => where('refresh_hash', '=', digest(body.refreshToken)));
    return {};
  });

  api.post(
    '/auth/password',
    {
      config: {access: 'account'},
      preHandler: limitAttempts(api, request => accountCaller(request).accountId),
      schema: {
        description: "Changes the caller's password and ends their other sign-ins.",
        body: passwordChangeSchema,
      },
    },
    async request => {
      const {accountId, sessionId: keptSessionId} = accountCaller(request);
      const {currentPassword, newPassword: password} = request.body;
      await checkPassword(services.db, {id: accountId}, currentPassword);
      await replacePassword(services, {accountId, password, keptSessionId});
      return {};
    },
  );
}

function codeRoutes(api: Api, services: Services) {
  const preHandler = limitAttempts(api, ({body}) => (body as {code: string}).code);

  api.post(
    '/auth/code',
    {
      config,
      preHandler,
      schema: {description: 'Says what a code is for, without using it.', body: codeLookupSchema},
    },
    async ({body: {code}}): Promise<CodePurpose> => {
      const reset = await findReset(services, code);
      if (reset) return {purpose: 'reset', email: reset.email};
      const invite = await describeInvite(services, code);
      if (!invite) throw invalidCode();
      return invite;
    },
  );

  api.post(
    '/auth/join',
    {config, preHandler, schema: {description: 'Accepts an invite.', body: joinSchema, response}},
    async ({body}) =>
      startSession(api, services, await acceptInvite(services, body), deviceIdOf(body.deviceKey)),
  );

  api.post(
    '/auth/reset',
    {
      config,
      preHandler,
      schema: {
        description: "Sets a new password and ends all of the account's sign-ins.",
        body: resetSchema,
        response,
      },
    },
    async ({body}) => {
      const accountId = await redeemReset(services, body.code, body.password);
      return startSession(api, services, accountId, deviceIdOf(body.deviceKey));
    },
  );
}

export const accountsArea: Area = {
  migrations: accountMigrations,
  project: endSessionsOfDeactivated,
  jobs: [{name: 'drop expired codes', everyMs: HOUR_MS, run: dropExpiredCodes}],
  commands: {'reset-password': resetPasswordCommand},
  routes(api, services) {
    signInRoutes(api, services);
    codeRoutes(api, services);
  },
};

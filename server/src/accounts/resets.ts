import {parseArgs} from 'node:util';
import {accessCodeLink, emailField} from '@pos/core';
import type {Command} from '../area';
import {openServices, type Services} from '../services';
import {OperatorError} from '../settings';
import {invalidCode, newAccessCode} from './codes';
import {findAccount} from './membership';
import {hashPassword} from './passwords';
import {digest, endSessions, refuseDeactivated} from './sessions';

/** The old password works until the code is used. A new code replaces an earlier one. */
export async function issueReset(services: Services, accountId: string) {
  const {issued, stored} = newAccessCode(services);
  await services.db
    .insertInto('password_resets')
    .values({...stored, account_id: accountId})
    .onConflict(conflict => conflict.column('account_id').doUpdateSet(stored))
    .execute();
  return issued;
}

export const findReset = ({db, now}: Services, code: string) =>
  db
    .selectFrom('password_resets')
    .innerJoin('accounts', 'accounts.id', 'password_resets.account_id')
    .select(['accounts.id as accountId', 'email'])
    .where('code_hash', '=', digest(code))
    .where('expires_at', '>', now())
    .executeTakeFirst();

/** Whoever knew the old password, or holds a reset code, is shut out with it. */
export async function replacePassword(
  services: Services,
  {accountId, password, keptSessionId = ''}: PasswordChange,
): Promise<void> {
  const {db} = services;
  await db
    .updateTable('accounts')
    .set({password_hash: await hashPassword(password)})
    .where('id', '=', accountId)
    .execute();
  await db.deleteFrom('password_resets').where('account_id', '=', accountId).execute();
  await endSessions(services, where =>
    where('account_id', '=', accountId).and('id', '!=', keptSessionId),
  );
}

interface PasswordChange {
  accountId: string;
  password: string;
  keptSessionId?: string;
}

/** Uses up the code, and returns the account's id. */
export async function redeemReset(services: Services, code: string, password: string) {
  const reset = await findReset(services, code);
  if (!reset) throw invalidCode();
  await refuseDeactivated(services, reset.accountId);
  await services.db
    .deleteFrom('password_resets')
    .where('code_hash', '=', digest(code))
    .returning('account_id')
    .executeTakeFirstOrThrow(invalidCode);
  await replacePassword(services, {accountId: reset.accountId, password});
  return reset.accountId;
}

export const resetPasswordCommand: Command = {
  usage: 'reset-password EMAIL',
  async run(args) {
    const {positionals} = parseArgs({args, allowPositionals: true});
    const email = emailField.safeParse(positionals[0]).data;
    if (!email || positionals.length > 1) {
      throw new OperatorError(`Usage: multi-outlet-pos ${this.usage}`);
    }
    const services = await openServices({env: process.env, embedded: 'shared'});
    try {
      const account = await findAccount(services.db, email);
      if (!account) throw new OperatorError(`No account has the address ${email}.`);
      const {code, publicUrl} = await issueReset(services, account.id);
      console.log(`Code: ${code}`);
      if (publicUrl) console.log(`Link: ${accessCodeLink(publicUrl, code)}`);
      console.log('Choose "I have a code" at sign-in. It works once, within seven days.');
    } finally {
      await services.close();
    }
  },
};

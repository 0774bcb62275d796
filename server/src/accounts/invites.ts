import {randomUUID} from 'node:crypto';
import {
  grantFields,
  mustGet,
  type CodePurpose,
  type Invite,
  type inviteSchema,
  type joinSchema,
} from '@pos/core';
import type * as z from 'zod';
import {ApiError} from '../http/errors';
import {readRecord} from '../records/read';
import type {Services} from '../services';
import {invalidCode, newAccessCode} from './codes';
import {claimAccount, findAccount} from './membership';
import {checkPassword, hashPassword, insertAccount} from './passwords';
import {digest} from './sessions';

const rightsIn = (invite: {rights: string}) => grantFields.parse(JSON.parse(invite.rights));

const liveInvites = ({db, now}: Services) =>
  db.selectFrom('invites').selectAll().where('expires_at', '>', now());

const findInvite = (services: Services, code: string) =>
  liveInvites(services).where('code_hash', '=', digest(code)).executeTakeFirst();

/** Inviting an address again replaces its earlier code. */
export function createInvite(
  services: Services,
  businessId: string,
  {email, ...rights}: z.output<typeof inviteSchema>,
) {
  const {issued, stored} = newAccessCode(services);
  const invite = {...stored, id: randomUUID(), rights: JSON.stringify(rights)};
  return services.bookkeeper.change(businessId, async ({db, workspace}) => {
    await workspace.run(books => rights.outletIds.map(id => mustGet(books, 'outlet', id)));
    if ((await findAccount(db, email))?.businessId === businessId) {
      throw new ApiError(409, 'already_staff', 'This person is already on your staff.');
    }
    await db
      .insertInto('invites')
      .values({...invite, business_id: businessId, email})
      .onConflict(conflict => conflict.columns(['business_id', 'email']).doUpdateSet(invite))
      .execute();
    return {...issued, id: invite.id};
  });
}

export async function listInvites(services: Services, businessId: string): Promise<Invite[]> {
  const rows = await liveInvites(services)
    .where('business_id', '=', businessId)
    .orderBy('expires_at', 'desc')
    .execute();
  return rows.map(row => ({
    ...rightsIn(row),
    id: row.id,
    email: row.email,
    expiresAt: row.expires_at,
  }));
}

export async function describeInvite(
  services: Services,
  code: string,
): Promise<CodePurpose | undefined> {
  const invite = await findInvite(services, code);
  if (!invite) return undefined;
  const {email, business_id: businessId} = invite;
  const business = await readRecord(services.db, businessId, 'business', businessId);
  return (
    business && {
      purpose: 'invite',
      email,
      businessName: business.name,
      role: rightsIn(invite).role,
      hasAccount: (await findAccount(services.db, email)) !== undefined,
    }
  );
}

/** The inviter knows the code too, so it never opens an account that already exists. */
async function identify({db}: Services, email: string, {name, password}: Joining) {
  const account = await findAccount(db, email);
  if (account) return {id: await checkPassword(db, {id: account.id}, password), name: account.name};
  if (!name) throw new ApiError(400, 'bad_request', 'body/name is needed for a new account.');
  return {email, name, password_hash: await hashPassword(password)};
}

type Joining = z.output<typeof joinSchema>;

/** Uses up the invite, and returns the id of the new member of staff. */
export async function acceptInvite(services: Services, joining: Joining): Promise<string> {
  const invite = await findInvite(services, joining.code);
  if (!invite) throw invalidCode();
  const person = await identify(services, invite.email, joining);

  return services.bookkeeper.change(invite.business_id, async ({db, workspace, businessId}) => {
    await db
      .deleteFrom('invites')
      .where('code_hash', '=', invite.code_hash)
      .returning('id')
      .executeTakeFirstOrThrow(invalidCode);
    const id = person.id === undefined ? await insertAccount(db, person) : person.id;
    await claimAccount(db, id, businessId);
    await workspace.run(books =>
      books.put('staff', {
        ...rightsIn(invite),
        id,
        name: person.name,
        active: true,
        pastGrants: [],
      }),
    );
    return id;
  });
}

import {setImmediate} from 'node:timers/promises';
import {
  checkOperation,
  DAY_MS,
  LIMITS,
  NotYet,
  readsOf,
  receiveOperation,
  Refusal,
  type Acknowledgement,
  type CheckedOperation,
  type Delivery,
  type Draft,
} from '@pos/core';
import {isOutage} from '../db/outage';
import {ApiError} from '../http/errors';
import {findApplied, rememberApplied, type AppliedOperation} from '../records/appliedOperations';
import type {Transaction} from '../records/bookkeeper';
import type {Services} from '../services';

/** The device that pushes, the person who sends for it, and all who ever signed in there. */
export interface Sender {
  businessId: string;
  accountId: string;
  deviceId: string;
  signIns: Map<string, Delivery['authorSignIn']>;
  /** When the business was last restored from a backup. */
  restoredAt: number | null;
}

interface Parcel {
  id: string;
  checked: CheckedOperation | Refusal;
  sender: Sender;
}

interface Push {
  parcels: Parcel[];
  resolve(results: Acknowledgement[]): void;
  reject(error: unknown): void;
}

const MOST_PER_COMMIT = 2 * LIMITS.pushOperations;
// Devices resend to a restored server in any order, so an operation may come before another
// device's that it builds on. For this long it waits, instead of being refused or flagged.
const RESEND_GRACE_MS = 3 * DAY_MS;
const REFUSALS_A_RESEND_CAN_MEND = new Set(['not_found', 'malformed', 'not_allowed']);
const LOST_SIGN_IN_GRACE_MS = LIMITS.historyDays * DAY_MS;

/** Applies pushed operations once each. Pushes of one business that overlap share a commit. */
export class Intake {
  private readonly waiting = new Map<string, Push[]>();

  constructor(private readonly services: Pick<Services, 'bookkeeper' | 'log' | 'now'>) {}

  receive(sender: Sender, operations: {id: string}[]): Promise<Acknowledgement[]> {
    const parcels = operations.map(raw => ({id: raw.id, checked: checkOrRefusal(raw), sender}));
    return new Promise((resolve, reject) => {
      const queue = this.waiting.get(sender.businessId);
      if (queue) queue.push({parcels, resolve, reject});
      else void this.drain(sender.businessId, [{parcels, resolve, reject}]);
    });
  }

  private async drain(businessId: string, queue: Push[]): Promise<void> {
    this.waiting.set(businessId, queue);
    while (queue.length > 0) {
      // Lets the requests that arrived during the last commit join this one.
      await setImmediate();
      let size = 0;
      const tooMany = queue.findIndex(push => (size += push.parcels.length) > MOST_PER_COMMIT);
      const pushes = queue.splice(0, tooMany > 0 ? tooMany : queue.length);
      try {
        const results = await this.commitOrIsolate(
          businessId,
          pushes.flatMap(push => push.parcels),
        );
        for (const push of pushes) push.resolve(results.splice(0, push.parcels.length));
      } catch (error) {
        for (const push of pushes) push.reject(error);
      }
    }
    this.waiting.delete(businessId);
  }

  /** A batch that throws is rerun in halves, so that one operation cannot hold up the rest. */
  private async commitOrIsolate(businessId: string, parcels: Parcel[]): Promise<Acknowledgement[]> {
    const {bookkeeper, log} = this.services;
    try {
      return await bookkeeper.change(businessId, transaction => this.apply(transaction, parcels));
    } catch (err) {
      // Going on after an outage would apply later operations before the one that it hit.
      if (err instanceof ApiError || isOutage(err)) throw err;
      if (parcels.length === 1) {
        if (!(err instanceof Refusal)) log.error({err}, 'could not commit an operation');
        const refusal = err instanceof Refusal ? err : new NotYet('server_fault');
        return parcels.map(({id}) => turnedDown(id, refusal));
      }
    }
    const middle = parcels.length >> 1;
    const first = await this.commitOrIsolate(businessId, parcels.slice(0, middle));
    return first.concat(await this.commitOrIsolate(businessId, parcels.slice(middle)));
  }

  private async apply(transaction: Transaction, parcels: Parcel[]): Promise<Acknowledgement[]> {
    const {workspace} = transaction;
    const arrivedAt = this.services.now();
    const applied = await findApplied(
      transaction,
      parcels.map(({id}) => id),
    );
    await workspace.prefetch(
      parcels.flatMap(({id, checked}) =>
        checked instanceof Refusal || applied.has(id) ? [] : readsOf(checked),
      ),
    );

    const accepted: AppliedOperation[] = [];
    const decide = async ({id, checked, sender}: Parcel): Promise<Acknowledgement> => {
      if (applied.has(id)) return {id, status: 'applied'};
      if (checked instanceof Refusal) return turnedDown(id, checked);
      const {deviceId, accountId: delivererId, signIns, restoredAt} = sender;
      const sinceRestore = restoredAt === null ? Infinity : arrivedAt - restoredAt;
      const authorSignIn =
        signIns.get(checked.envelope.authorId) ??
        (sinceRestore < LOST_SIGN_IN_GRACE_MS ? 'lost' : 'never');
      const mayBeEarly = sinceRestore < RESEND_GRACE_MS;
      const early = () => turnedDown(id, new NotYet('awaiting_resends'));
      try {
        const draft = await workspace.draft(books =>
          receiveOperation(checked, {deviceId, delivererId, authorSignIn, arrivedAt}, books),
        );
        if (mayBeEarly && missesSomething(draft)) return early();
        workspace.keep(draft);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return mayBeEarly && REFUSALS_A_RESEND_CAN_MEND.has(error.code)
          ? early()
          : turnedDown(id, error);
      }
      applied.add(id);
      accepted.push({id, kind: checked.envelope.kind, device_id: deviceId, received_at: arrivedAt});
      return {id, status: 'applied'};
    };

    const results: Acknowledgement[] = [];
    for (const parcel of parcels) results.push(await decide(parcel));
    await rememberApplied(transaction, accepted);
    return results;
  }
}

/** It would be flagged for naming a member, shift, voucher or payment that the server lacks. */
const missesSomething = ({writes}: Draft) =>
  [...writes.keys()].some(key => key.startsWith('flag/') && key.endsWith('_unknown'));

function checkOrRefusal(raw: unknown): CheckedOperation | Refusal {
  try {
    return checkOperation(raw);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

function turnedDown(id: string, refusal: Refusal): Acknowledgement {
  const {code, values} = refusal;
  return {id, status: refusal instanceof NotYet ? 'waiting' : 'refused', reason: {code, values}};
}

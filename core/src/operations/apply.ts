import {can, everCould} from '../business/permissions';
import {raiseFlag} from '../flags/raiseFlag';
import {keyOf, type RecordKey} from '../records';
import {businessDay, daysBetween, MINUTE_MS} from '../time';
import {mustGet, type Books} from './books';
import {parseOrRefuse} from './defineEdit';
import {
  envelopeSchema,
  type Envelope,
  type Operation,
  type OperationDefinition,
} from './defineOperation';
import {NotYet, Refusal} from './refusal';
import {definitionOf, OPERATIONS, type Intent} from './registry';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface CheckedOperation {
  envelope: Envelope;
  definition: OperationDefinition;
}

export function seal(
  intent: Intent,
  stamp: Pick<Envelope, 'authorId' | 'outletId' | 'at' | 'day'>,
): Envelope {
  return {...intent, ...stamp, version: OPERATIONS[intent.kind].version};
}

/** Checks an operation's shape. A kind or format from a newer release waits for an upgrade. */
export function checkOperation(raw: unknown): CheckedOperation {
  const envelope = parseOrRefuse(envelopeSchema, raw);
  const definition = definitionOf(envelope.kind);
  if (!definition || envelope.version > definition.version) {
    throw new NotYet('newer_format', {kind: envelope.kind, version: envelope.version});
  }
  return {
    envelope: {...envelope, data: parseOrRefuse(definition.schema, envelope.data)},
    definition,
  };
}

export function readsOf({envelope, definition}: CheckedOperation): RecordKey[] {
  const always = [keyOf('outlet', envelope.outletId), keyOf('staff', envelope.authorId)];
  return always.concat(definition.reads?.(envelope) ?? []);
}

function dated(envelope: Envelope, deviceId: string, books: Books): Operation {
  const derived = businessDay(envelope.at, mustGet(books, 'outlet', envelope.outletId));
  // A day apart is a changed cut-off or zone that the device had not yet heard of.
  const day =
    envelope.day && Math.abs(daysBetween(derived, envelope.day)) <= 1 ? envelope.day : derived;
  return {deviceId, ...envelope, day};
}

/** Makes an operation here and now, on a till or in an online route. */
export function makeOperation(
  {envelope, definition}: CheckedOperation,
  deviceId: string,
  books: Books,
) {
  if (!can(books.get('staff', envelope.authorId), definition.permissions, envelope.outletId)) {
    throw new Refusal('not_allowed');
  }
  const op = dated(envelope, deviceId, books);
  definition.guard?.(op, books);
  definition.effect(op, books);
}

/** Lays an operation that was already made over other records. */
export function replayOperation(
  {envelope, definition}: CheckedOperation,
  deviceId: string,
  books: Books,
) {
  definition.effect(dated(envelope, deviceId, books), books);
}

export interface Delivery {
  deviceId: string;
  delivererId: string;
  /** The author's sign-in on the sending device. `lost`: none is known, but a restore may be why. */
  authorSignIn: 'live' | 'ended' | 'lost' | 'never';
  arrivedAt: number;
}

/** The server's decision on an operation from a device's queue. */
export function receiveOperation(
  {envelope, definition}: CheckedOperation,
  delivery: Delivery,
  books: Books,
) {
  if (delivery.authorSignIn === 'never') throw new Refusal('author_not_on_device');
  const {permissions} = definition;
  const isFact = definition.class === 'fact';
  const author = books.get('staff', envelope.authorId);
  const allowedNow = can(author, permissions, envelope.outletId);
  const vouchedFor =
    (allowedNow && delivery.authorSignIn === 'live') ||
    can(books.get('staff', delivery.delivererId), permissions, envelope.outletId);
  const lost = delivery.authorSignIn === 'lost';
  // Someone hired after the backup is unknown, so their work rests on the deliverer's rights.
  const entitled =
    lost && !author
      ? vouchedFor
      : isFact
        ? everCould(author, permissions, envelope.outletId)
        : allowedNow && vouchedFor;
  if (!entitled) {
    throw new Refusal('not_allowed');
  }

  const inFuture = envelope.at > delivery.arrivedAt + CLOCK_TOLERANCE_MS;
  const timed = inFuture ? {...envelope, at: delivery.arrivedAt, day: undefined} : envelope;
  const op = dated(timed, delivery.deviceId, books);
  definition.effect(op, books);

  if (isFact && inFuture)
    raiseFlag(books, op, 'future_date', {kind: op.kind, claimedAt: envelope.at});
  if (lost) {
    // One flag covers all that a person did on a device.
    const occasion = {...op, id: `${op.authorId}:${op.deviceId}`};
    raiseFlag(books, occasion, 'sign_in_lost', {delivererId: delivery.delivererId});
  } else if (!vouchedFor)
    raiseFlag(books, op, 'author_lost_access', {kind: op.kind, delivererId: delivery.delivererId});
}

import {DAY_MS, HOUR_MS} from '../time';

export const DELETION_GRACE_DAYS = 30;
export const REQUEST_OVERDUE_MS = 48 * HOUR_MS;

export const purgeTime = (requestedAt: number) => requestedAt + DELETION_GRACE_DAYS * DAY_MS;

/** What a customer is given to quote, such as `3F9A-27C1`. */
export const referenceOf = (id: string) => `${id.slice(-8, -4)}-${id.slice(-4)}`.toUpperCase();

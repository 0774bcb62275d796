import type {Outlet} from '@pos/core';

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Minutes after midnight as `04.00`. */
export const clockTime = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}.${twoDigits(minutes % 60)}`;

export const activeFirst = <T extends {active: boolean}>(items: readonly T[]) => [
  ...items.filter(item => item.active),
  ...items.filter(item => !item.active),
];

export const outletNames = (outlets: readonly Outlet[], ids: readonly string[]) =>
  outlets
    .filter(outlet => ids.includes(outlet.id))
    .map(outlet => outlet.name)
    .join(', ');

import {expect, test} from 'vitest';
import {
  changeBetween,
  MINUTE_MS,
  periodAround,
  presetRange,
  previousRange,
  silentTills,
  type DeviceStatus,
} from '../src';

test.each([
  ['2027-01-06', '2027-01-06', '2027-01-05', '2027-01-05'],
  ['2027-03-01', '2027-03-10', '2027-02-19', '2027-02-28'],
  ['2028-03-01', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['2028-01-01', '2028-12-31', '2027-01-01', '2027-12-31'],
])('%s to %s is compared with %s to %s', (from, to, previousFrom, previousTo) => {
  expect(previousRange({from, to})).toEqual({from: previousFrom, to: previousTo});
});

test('a week runs from Monday, also over New Year', () => {
  const week = {from: '2026-12-28', to: '2027-01-03'};
  expect(periodAround('2027-01-03', 'week')).toEqual(week);
  expect(periodAround('2026-12-28', 'week')).toEqual(week);
});

test('last month is a whole month, whatever today is', () => {
  expect(presetRange('lastMonth', '2027-03-31')).toEqual({from: '2027-02-01', to: '2027-02-28'});
});

test('there is no change from zero, and a smaller loss is a rise', () => {
  expect(changeBetween(0, 5000)).toBeNull();
  expect(changeBetween(80_000, 100_000)).toBe(2500);
  expect(changeBetween(-10_000, -5000)).toBe(5000);
});

test('a till is silent until it, or the device that replaced it, is heard from', () => {
  const now = 1000 * MINUTE_MS;
  const device = (id: string, terminalId: string, minutesAgo: number, more = {}): DeviceStatus => ({
    id,
    terminalId,
    outletId: 'outlet',
    platform: null,
    lastContactAt: now - minutesAgo * MINUTE_MS,
    pending: 0,
    parked: 0,
    revokedAt: null,
    staffIds: ['cashier'],
    ...more,
  });
  const devices = [
    device('replaced', 'A', 900),
    device('replaced with sales unsent', 'A', 800, {pending: 2}),
    device('heard from', 'A', 1),
    device('silent', 'B', 6),
    device('revoked', 'C', 60, {revokedAt: 1}),
    device('signed out', 'D', 60, {staffIds: []}),
  ];
  expect(silentTills(devices, now).map(till => till.id)).toEqual([
    'silent',
    'replaced with sales unsent',
  ]);
});

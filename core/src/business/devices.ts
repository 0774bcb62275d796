import * as z from 'zod';
import * as field from '../records/fields';

export const DEVICE_PLATFORMS = ['android', 'ios', 'windows', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const placeDeviceSchema = z.object({
  terminalId: field.id,
  platform: z.enum(DEVICE_PLATFORMS),
});

const count = z.coerce.number().int().min(0).max(1_000_000_000).optional();

/** What a device still holds, counted as its badge counts. It travels in a query string. */
export const backlogSchema = z.object({
  pending: count.describe('Things that the device has not sent yet.'),
  parked: count.describe('Things that the server refused.'),
});
export type Backlog = z.infer<typeof backlogSchema>;

export interface DeviceStatus extends Required<Backlog> {
  id: string;
  outletId: string | null;
  terminalId: string | null;
  platform: DevicePlatform | null;
  lastContactAt: number;
  revokedAt: number | null;
  /** The people who are signed in on it. */
  staffIds: string[];
}

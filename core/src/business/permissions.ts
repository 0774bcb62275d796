import type {Staff} from './records';

export const EMPLOYEE_ROLES = ['cashier', 'stock', 'seller', 'crm'] as const;
export const ROLES = ['owner', ...EMPLOYEE_ROLES] as const;
export type Role = (typeof ROLES)[number];

/** What the owner can add to one person's role. */
export const GRANTABLE_PERMISSIONS = [
  'sell',
  'stock',
  'seller',
  'crm',
  'reports',
  'refund',
] as const;
/** `manage` is the owner's alone: catalogue, prices, offers, outlets, staff and settings. */
export const PERMISSIONS = [...GRANTABLE_PERMISSIONS, 'manage'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: PERMISSIONS,
  cashier: ['sell'],
  stock: ['stock'],
  seller: ['seller'],
  crm: ['crm'],
};

export interface Grant {
  role: Role;
  extraPermissions: Permission[];
  /** Ignored for the owner, who has every outlet. */
  outletIds: string[];
}

export const worksAt = (grant: {role: Role | null; outletIds: string[]}, outletId: string) =>
  grant.role === 'owner' || grant.outletIds.includes(outletId);

function allows(grant: Grant, anyOf: readonly Permission[], outletId?: string): boolean {
  const held = (permission: Permission) =>
    ROLE_PERMISSIONS[grant.role].includes(permission) ||
    grant.extraPermissions.includes(permission);
  return anyOf.some(held) && (outletId === undefined || worksAt(grant, outletId));
}

export const can = (staff: Staff | undefined, anyOf: readonly Permission[], outletId?: string) =>
  staff !== undefined && staff.active && allows(staff, anyOf, outletId);

export const everCould = (
  staff: Staff | undefined,
  anyOf: readonly Permission[],
  outletId: string,
) =>
  staff !== undefined && [staff, ...staff.pastGrants].some(grant => allows(grant, anyOf, outletId));

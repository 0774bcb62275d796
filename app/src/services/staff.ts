import type {DeviceStatus, inviteSchema, IssuedCode, StaffDirectory} from '@pos/core';
import type * as z from 'zod';
import {api} from './api';

export const {
  useStaffDirectoryQuery,
  useInviteMutation,
  useWithdrawInviteMutation,
  useIssueResetMutation,
  useDevicesQuery,
  useRevokeDeviceMutation,
} = api.enhanceEndpoints({addTagTypes: ['Invites', 'Devices']}).injectEndpoints({
  endpoints: build => ({
    staffDirectory: build.query<StaffDirectory, void>({
      query: () => ({path: '/staff'}),
      providesTags: ['Invites'],
    }),
    invite: build.mutation<IssuedCode, z.output<typeof inviteSchema>>({
      query: body => ({method: 'POST', path: '/invites', body}),
      invalidatesTags: ['Invites'],
    }),
    withdrawInvite: build.mutation<unknown, string>({
      query: id => ({method: 'DELETE', path: `/invites/${id}`}),
      invalidatesTags: ['Invites'],
    }),
    issueReset: build.mutation<IssuedCode, string>({
      query: staffId => ({method: 'POST', path: `/staff/${staffId}/password-reset`}),
    }),
    devices: build.query<{devices: DeviceStatus[]}, void>({
      query: () => ({path: '/devices'}),
      providesTags: ['Devices'],
    }),
    revokeDevice: build.mutation<unknown, string>({
      query: id => ({method: 'POST', path: `/devices/${id}/revoke`}),
      invalidatesTags: ['Devices'],
    }),
  }),
});

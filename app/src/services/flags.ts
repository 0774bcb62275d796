import type {Inbox} from '@pos/core';
import {api} from './api';

export const {useFlagsQuery} = api.injectEndpoints({
  endpoints: build => ({flags: build.query<Inbox, void>({query: () => ({path: '/flags'})})}),
});

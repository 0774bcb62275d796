import * as z from 'zod';
import {defineKind} from '../records/defineKind';

export const shopFields = z.object({enabled: z.boolean()});
/** `id` is the outlet's. An outlet without this record has its shop off. */
export type Shop = z.infer<typeof shopFields> & {id: string};

export const shopKinds = {shop: defineKind<Shop>({reach: 'business'})};

import type * as z from 'zod';
import {businessOperations} from '../business/operations';
import {catalogueOperations} from '../catalogue/operations';
import {flagOperations} from '../flags/operations';
import {memberOperations} from '../members/operations';
import {offerOperations} from '../offers/operations';
import {orderOperations} from '../orders/operations';
import {paymentOperations} from '../payments/operations';
import {privacyOperations} from '../privacy/operations';
import {saleOperations} from '../sales/operations';
import {shiftOperations} from '../shifts/operations';
import {shopOperations} from '../shop/operations';
import {stockOperations} from '../stock/operations';
import {tableOperations} from '../tables/operations';
import type {OperationDefinition} from './defineOperation';

export const OPERATIONS = {
  ...businessOperations,
  ...catalogueOperations,
  ...flagOperations,
  ...memberOperations,
  ...offerOperations,
  ...orderOperations,
  ...paymentOperations,
  ...privacyOperations,
  ...saleOperations,
  ...shiftOperations,
  ...shopOperations,
  ...stockOperations,
  ...tableOperations,
};

export type OperationKind = keyof typeof OPERATIONS;
export type OperationData<K extends OperationKind> = z.input<(typeof OPERATIONS)[K]['schema']>;

/** What a screen decides. The device adds the author, outlet and time. */
export type Intent = {
  [K in OperationKind]: {id: string; kind: K; data: OperationData<K>};
}[OperationKind];

export function definitionOf(kind: string): OperationDefinition | undefined {
  return Object.hasOwn(OPERATIONS, kind) ? OPERATIONS[kind as OperationKind] : undefined;
}

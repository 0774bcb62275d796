import {takePayment} from './takePayment';

export const paymentOperations = {'payment.take': takePayment};

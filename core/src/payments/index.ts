export * from './bills';
export * from './dynamicQris';
export * from './postPayment';
export * from './qrisPayload';
export * from './qrisRequests';
export * from './records';
export * from './tendering';

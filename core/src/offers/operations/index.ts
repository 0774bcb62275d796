export const offerOperations = {};

export const flagOperations = {};

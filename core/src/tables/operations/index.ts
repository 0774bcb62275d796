export const tableOperations = {};

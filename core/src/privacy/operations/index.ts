export const privacyOperations = {};

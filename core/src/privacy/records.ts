export const privacyKinds = {};

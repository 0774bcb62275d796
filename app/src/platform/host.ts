/** The server's address where the platform fixes it. Installed apps ask for it at sign-in. */
export const fixedServerUrl: string | null = null;

export const deviceLocale = (): string => Intl.DateTimeFormat().resolvedOptions().locale;

/** Resolves when this is the only copy of the app that uses the store. */
export const claimStore = (_onWaiting: () => void): Promise<void> => Promise.resolve();

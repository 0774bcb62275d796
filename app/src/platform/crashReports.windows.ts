/** Crashlytics is for Android and iOS only. */
export const reportCrash = (error: Error): void => console.error(error);

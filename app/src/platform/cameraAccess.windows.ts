export const mayUseCamera = (): Promise<boolean> => Promise.resolve(false);

export const useBackButton = (): void => undefined;

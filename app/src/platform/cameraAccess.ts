/** False when the camera is known to be absent or denied. Phones tell only once they are asked. */
export const mayUseCamera = (): Promise<boolean> => Promise.resolve(true);

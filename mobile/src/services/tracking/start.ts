export const startTracking = (): void => {};

export const startSafetyUpdates = (): void => {};

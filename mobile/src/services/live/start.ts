export const startLiveUpdates = (): void => {};

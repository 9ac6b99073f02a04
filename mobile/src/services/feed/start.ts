export const startFeed = (): void => {};

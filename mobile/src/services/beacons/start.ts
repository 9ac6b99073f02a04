export const startBeacons = (): void => {};

export const startActivities = (): void => {};

export const startHelp = (): void => {};

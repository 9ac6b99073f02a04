export const startAvatar = (): void => {};

/** A phone runs one copy of the app, so there is nobody to keep out. */
export const exclusively = (_name: string, job: () => Promise<void>): Promise<void> => job();

export const onChangeInOtherTab = (_keyPrefix: string, _handler: () => void): void => undefined;

/** Browsers offer locks on secure origins only. Without one, an item sent twice still counts once. */
export const exclusively = async (name: string, job: () => Promise<void>): Promise<void> =>
  navigator.locks ? navigator.locks.request(name, job) : job();

export const onChangeInOtherTab = (keyPrefix: string, handler: () => void): void =>
  window.addEventListener('storage', ({ key }) => key?.startsWith(keyPrefix) && handler());

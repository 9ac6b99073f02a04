/** One device's storage, for tests that run several devices or several launches side by side. */
export const memoryStorage = (entries = new Map<string, string>()) => ({
  entries,
  getAllKeys: async () => [...entries.keys()],
  getItem: async (key: string) => entries.get(key) ?? null,
  setItem: async (key: string, value: string) => void entries.set(key, value),
  removeItem: async (key: string) => void entries.delete(key),
});

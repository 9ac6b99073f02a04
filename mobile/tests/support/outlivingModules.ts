/** One value for a whole test file, which `jest.resetModules` does not take with it. */
export const outlivingModules = <Value>(name: string, create: () => Value): Value => {
  const kept = globalThis as unknown as Record<symbol, Value | undefined>;
  return (kept[Symbol.for(name)] ??= create());
};

/** On a thin connection, uploads and streams leave room for help requests and positions. */
export const createRightOfWay = () => {
  const urgent = new Set<Promise<unknown>>();
  const handlers = new Set<() => void>();

  return {
    /** Runs a help request or a check-in. */
    take: <Result>(request: Promise<Result>): Promise<Result> => {
      urgent.add(request);
      return request.finally(() => urgent.delete(request));
    },
    /** Await this before each large request. */
    whenClear: async (): Promise<void> => {
      while (urgent.size > 0) await Promise.allSettled([...urgent]);
    },
    /** Asks that large requests under way be cut off. */
    demand: (): void => handlers.forEach(handler => handler()),
    onDemand: (handler: () => void): (() => void) => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
};
export type RightOfWay = ReturnType<typeof createRightOfWay>;

export const rightOfWay: RightOfWay = createRightOfWay();

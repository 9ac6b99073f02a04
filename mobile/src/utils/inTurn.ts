/** Returns a runner that starts each job once the one before it has settled. */
export const inTurn = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
};

/** Runs `job` one at a time. All calls made during a run share the single run that follows it. */
export const coalesced = (job: () => Promise<void>): (() => Promise<void>) => {
  const turn = inTurn();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= turn(() => {
      next = undefined;
      return job();
    }));
};

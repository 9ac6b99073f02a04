export interface Progress {
  stage: 'records' | 'files';
  /** Rows or bytes. */
  done: number;
  total: number;
}

/** How a backup or a restore is watched and stopped. */
export interface Job {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void | Promise<void>;
}

export interface Totals {
  records: number;
  files: number;
  bytes: number;
}

/** Returns a function that counts work done, and throws once the job has been stopped. */
export const startStage = async (job: Job, stage: Progress['stage'], total: number) => {
  let done = 0;
  const advance = async (amount: number): Promise<void> => {
    done += amount;
    await job.onProgress?.({ stage, done, total });
    job.signal?.throwIfAborted();
  };
  await advance(0);
  return advance;
};

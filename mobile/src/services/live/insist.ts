import { OfflineError } from '@/services/api/errors';
import { sleep } from '@/utils/sleep';
import { SECOND } from '@outdoor/contract/time';

/** Repeats a request that got no answer, for as long as `withinMs`. It must be safe to repeat. */
export const insist = async <Reply>(
  withinMs: number,
  send: () => Promise<Reply>
): Promise<Reply> => {
  for (const deadline = Date.now() + withinMs; ; await sleep(SECOND)) {
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof OfflineError) || Date.now() >= deadline) throw error;
    }
  }
};

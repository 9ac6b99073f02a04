import { RateLimiterMemory } from 'rate-limiter-flexible';

import { HttpError } from './errors';

const WINDOW_MINUTES = 10;

/** Tries in each window. A whole school shares one address, so that limit is loose. */
const ALLOWANCES = {
  password: { account: 10, address: 1000 },
  code: { account: 10, address: 200 },
  staffCode: { account: 10, address: 50 },
  signUp: { account: 20, address: 3000 },
};
type Kind = keyof typeof ALLOWANCES;

export interface Caller {
  account: string;
  address: string;
}

const SCOPES = ['account', 'address'] as const;

export class Throttle {
  private readonly limiters = new Map<string, RateLimiterMemory>();

  constructor(private readonly enabled: boolean) {}

  async count(kind: Kind, caller: Caller): Promise<void> {
    if (!this.enabled) return;
    for (const scope of SCOPES) {
      await this.limiter(kind, scope)
        .consume(caller[scope])
        .catch(() => {
          const message = `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`;
          throw new HttpError(429, 'too_many_tries', message);
        });
    }
  }

  /** Only wrong guesses use up tries, but each is counted first so that parallel ones are too. */
  async guess<Found>(kind: Kind, caller: Caller, check: () => Promise<Found>): Promise<Found> {
    await this.count(kind, caller);
    const found = await check();
    if (found && this.enabled) {
      for (const scope of SCOPES) await this.limiter(kind, scope).reward(caller[scope]);
    }
    return found;
  }

  private limiter(kind: Kind, scope: keyof Caller): RateLimiterMemory {
    const name = `${kind}:${scope}`;
    const limiter =
      this.limiters.get(name) ??
      new RateLimiterMemory({ points: ALLOWANCES[kind][scope], duration: WINDOW_MINUTES * 60 });
    this.limiters.set(name, limiter);
    return limiter;
  }
}

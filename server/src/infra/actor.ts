import type { Role } from '@outdoor/contract/accounts';

/** Who is making a request, and from which sign-in. */
export interface Actor {
  userId: string;
  role: Role;
  sessionId: string;
}

/** Rejects with a 401 unless the access token is good. */
export type Authenticate = (accessToken: unknown) => Promise<Actor>;

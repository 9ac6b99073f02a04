import { useState } from 'react';

import { useSessionStore } from '@/store/sessionStore';
import type { User } from '@outdoor/contract/accounts';

/** The signed-in user, for screens that only exist after sign-in. */
export const useUser = (): User => {
  const user = useSessionStore(state => state.user);
  // A screen renders once more between a sign-out and its own removal.
  const [userAtMount] = useState(user);
  const known = user ?? userAtMount;
  if (!known) throw new Error('This screen needs a signed-in user');
  return known;
};

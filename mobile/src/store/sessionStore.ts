import { create } from 'zustand';

import { DEFAULT_SERVER_URL } from '@/config/server';
import type { User } from '@outdoor/contract/accounts';

export interface SessionState {
  /** False until the stored session has been read. */
  restored: boolean;
  user: User | null;
  serverUrl: string;
}

export const useSessionStore = create<SessionState>(() => ({
  restored: false,
  user: null,
  serverUrl: DEFAULT_SERVER_URL,
}));

export const currentUser = (): User | null => useSessionStore.getState().user;

/** Media and playback URLs arrive as paths on the school's server. */
export const serverUrlOf = (path: string): string => useSessionStore.getState().serverUrl + path;

/** Runs `begin` for each account that signs in, and what it returns when that account leaves. */
export const whileSignedIn = (begin: (user: User) => (() => void) | void): void => {
  let end: (() => void) | void;
  const follow = (user: User | null): void => {
    end?.();
    end = user ? begin(user) : undefined;
  };
  follow(currentUser());
  useSessionStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) follow(user);
  });
};

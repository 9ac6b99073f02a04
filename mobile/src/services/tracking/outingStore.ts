import { create } from 'zustand';

import type { OutingStatus } from './outings';
import type { Reporter } from './reporter';

interface OutingStore {
  /** The signed-in teacher's or pupil's. Parents are never tracked. */
  reporter: Reporter | null;
  outings: OutingStatus[];
  /** Location is allowed and wanted, yet no fix has come for three minutes. */
  fixesStalled: boolean;
  /** This teacher's phone has not reached the server for three minutes. */
  outOfContact: boolean;
}

export const NO_OUTINGS: OutingStore = {
  reporter: null,
  outings: [],
  fixesStalled: false,
  outOfContact: false,
};

export const useOutingStore = create<OutingStore>(() => NO_OUTINGS);

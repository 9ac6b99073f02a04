import type { Radio } from './types';

/** A browser cannot listen to Bluetooth advertisements. */
export const radio: Radio | null = null;

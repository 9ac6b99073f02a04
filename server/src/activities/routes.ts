import type { Core } from '../core';

export const installActivities = (_core: Core, _feed: unknown): void => {};

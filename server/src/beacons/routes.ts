import type { Core } from '../core';

export const installBeacons = (_core: Core): void => {};

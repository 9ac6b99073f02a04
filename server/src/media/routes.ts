import type { Core } from '../core';

export const installMedia = async (_core: Core): Promise<unknown> => undefined;

import type { Core } from '../core';

export const installFeed = async (_core: Core, _media: unknown): Promise<unknown> => undefined;

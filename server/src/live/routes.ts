import type { Core } from '../core';

export const installLive = async (
  _core: Core,
  _media: unknown,
  _feed: unknown
): Promise<void> => {};

import { z } from 'zod';

import { endpoint } from './endpoint';
import { instant } from './fields';

export const serverInfoApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    reply: z.object({ status: z.literal('ok'), serverTime: instant }),
  }),
  config: endpoint({
    method: 'GET',
    path: '/config',
    summary: 'Read the settings that the app needs',
    /** With no style, the map draws a plain grid. */
    reply: z.object({ mapStyleUrl: z.string().nullable() }),
  }),
};

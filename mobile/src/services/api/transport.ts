import { create, isCancel, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { setOffline } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { errorSchema } from '@outdoor/contract/endpoint';

import { ApiError, OfflineError } from './errors';

// React Native sets no timeout of its own, and Android ends a background job after 15 s.
export const REQUEST_TIMEOUT_MS = 8000;

const http = create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

const unreachable = (): OfflineError => {
  setOffline(true);
  return new OfflineError();
};

/** One round trip. Only a reply in our own format counts, so a portal's 200 is not success. */
export const exchange = async (config: AxiosRequestConfig, reply?: z.ZodType): Promise<unknown> => {
  const { status, data } = await http
    .request<unknown>({ baseURL: useSessionStore.getState().serverUrl, ...config })
    .catch((error: unknown) => {
      throw isCancel(error) ? error : unreachable();
    });

  if (status >= 400) {
    const refusal = errorSchema.safeParse(data);
    if (!refusal.success) throw unreachable();
    setOffline(false);
    throw new ApiError(status, refusal.data);
  }
  const parsed = reply ? reply.safeParse(data) : { success: status === 204, data: undefined };
  if (!parsed.success) throw unreachable();
  setOffline(false);
  return parsed.data;
};

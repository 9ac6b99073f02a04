import { z } from 'zod';

import { useSessionStore } from '@/store/sessionStore';
import { serverInfoApi } from '@outdoor/contract/server-info';

import { callPublic } from './api/client';

/** Takes an address as people type or paste it: with no scheme, or with the web app's path. */
export const serverAddressSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .min(1, 'Enter the address that your school gave you')
  .overwrite(typed => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'An address looks like outings.school.example' }))
  .transform(address => new URL(address).origin);

/** Keeps the address if one of our servers answers there. */
export const chooseServer = async (serverUrl: string): Promise<boolean> => {
  try {
    await callPublic(serverInfoApi.health, {}, { baseURL: serverUrl });
  } catch {
    return false;
  }
  useSessionStore.setState({ serverUrl });
  return true;
};

import { create } from 'zustand';

import { openSystemSettings } from '@/services/location/device';
import { logger } from '@/utils/logger';

import { askForAlerts, readAlertAccess } from './device';
import type { AlertAccess } from './types';

/** `access` is null until it has been read. */
export const useAlertStore = create<{ access: AlertAccess | null }>(() => ({ access: null }));

export const refreshAlertAccess = async (): Promise<AlertAccess> => {
  const access = await readAlertAccess().catch((error: unknown): AlertAccess => {
    logger.warn('The notification permission is unreadable', error);
    return { shows: false, allowed: false, canAsk: false };
  });
  if (JSON.stringify(access) !== JSON.stringify(useAlertStore.getState().access)) {
    useAlertStore.setState({ access });
  }
  return access;
};

/** Asks for notifications, or opens Settings once they were refused. Explain why first. */
export const improveAlertAccess = async (): Promise<AlertAccess> => {
  await ((await refreshAlertAccess()).canAsk ? askForAlerts() : openSystemSettings());
  return refreshAlertAccess();
};

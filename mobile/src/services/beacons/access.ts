import { changeProfile } from '@/services/account';
import { openSystemSettings } from '@/services/location/device';
import { improveLocationAccess, refreshLocationAccess } from '@/services/location/position';
import { improveAlertAccess, refreshAlertAccess } from '@/services/notifications/alertAccess';

import { radio } from './radio';
import { reviewScan, useScanStore } from './scanner';

/** Turning it on asks the system's own questions. It never leaves the app for Settings. */
export const setBeaconNotify = async (beaconNotify: boolean): Promise<void> => {
  await changeProfile({ beaconNotify });
  if (!beaconNotify || !radio) return;
  await radio.askPermission();
  const location = await refreshLocationAccess();
  if (location.state === 'off' && location.canAsk) await improveLocationAccess();
  if ((await refreshAlertAccess()).canAsk) await improveAlertAccess();
  reviewScan();
};

/** Asks for the permission that is missing, or opens Settings once it has been refused. */
export const removeObstacle = async (): Promise<void> => {
  const { obstacle } = useScanStore.getState();
  if (obstacle === 'location') await improveLocationAccess();
  else if (obstacle === 'notifications') await improveAlertAccess();
  else if (!(await radio?.askPermission())) await openSystemSettings();
  reviewScan();
};

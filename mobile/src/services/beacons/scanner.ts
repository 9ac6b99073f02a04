import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { beaconsQuery } from '@/hooks/useBeacons';
import { queryClient } from '@/services/api/queryClient';
import { refreshLocationAccess, useLocationStore } from '@/services/location/position';
import { refreshAlertAccess, useAlertStore } from '@/services/notifications/alertAccess';
import { isForeground } from '@/utils/appState';
import { coalesced } from '@/utils/inTurn';
import { logger } from '@/utils/logger';
import type { BeaconIdentity } from '@outdoor/contract/beacons';
import { MINUTE } from '@outdoor/contract/time';

import { notifyOnceADay } from './notices';
import type { BluetoothState, Radio } from './types';

/** Android quietly winds down a scan that has run for long. This also retries a failed one. */
const RESTART_MS = 4 * MINUTE;

export type Obstacle = Exclude<BluetoothState, 'on'> | 'location' | 'notifications' | 'failed';

export const useScanStore = create<{ obstacle: Obstacle | null }>(() => ({ obstacle: null }));

let reviewCurrent: (() => void) | undefined;

/** Call after asking for a permission: the system reports no answer by itself. */
export const reviewScan = (): void => reviewCurrent?.();

/** Undefined while Bluetooth has not told its state. */
const findObstacle = async (radio: Radio): Promise<Obstacle | null | undefined> => {
  const bluetooth = await radio.readState();
  if (bluetooth !== 'on') return bluetooth;
  const { state } = await refreshLocationAccess();
  if (state === 'off' || state === 'approximate') return 'location';
  return (await refreshAlertAccess()).shows ? null : 'notifications';
};

const isSame = (a: BeaconIdentity, b: BeaconIdentity): boolean =>
  a.major === b.major && a.minor === b.minor && a.beaconUuid === b.beaconUuid;

/** Searches whenever the app is open and nothing is in the way, until stopped. */
export const keepScanning = (radio: Radio, userId: string): (() => void) => {
  const list = new QueryObserver(queryClient, beaconsQuery);
  const resources = () => list.getCurrentResult().data ?? [];
  let running: { wanted: string; stop: () => void } | undefined;
  let stopped = false;

  const halt = (): void => {
    running?.stop();
    running = undefined;
  };
  const onFailure = (error: unknown): void => {
    logger.warn('The search for beacons failed', error);
    // Switching Bluetooth off also fails a scan, and that is the better thing to say.
    if (!stopped) useScanStore.setState(({ obstacle }) => ({ obstacle: obstacle ?? 'failed' }));
  };
  const onSighting = (beacon: BeaconIdentity): void => {
    for (const resource of resources().filter(each => isSame(each, beacon))) {
      notifyOnceADay(userId, resource).catch(error => logger.warn('Notice not shown', error));
    }
  };

  const adjust = async (): Promise<void> => {
    if (stopped || !isForeground()) return halt();
    const obstacle = await findObstacle(radio);
    if (stopped) return;
    const uuids = [...new Set(resources().map(each => each.beaconUuid))].sort();
    const wanted = obstacle === null ? uuids.join() : '';
    // Android ignores an app that starts more than five scans in 30 seconds.
    if (wanted === running?.wanted) return;
    halt();
    useScanStore.setState({ obstacle: obstacle ?? null });
    if (wanted) running = { wanted, stop: radio.search({ uuids, onSighting, onFailure }) };
  };
  const adjustInTurn = coalesced(adjust);
  const review = (): void => void adjustInTurn().catch(onFailure);

  const appState = AppState.addEventListener('change', review);
  const timer = setInterval(() => {
    halt();
    review();
  }, RESTART_MS);
  const stops = [
    list.subscribe(review),
    radio.onStateChange(review),
    useAlertStore.subscribe(review),
    useLocationStore.subscribe(({ access }, before) => access !== before.access && review()),
  ];
  reviewCurrent = review;
  review();

  return () => {
    stopped = true;
    clearInterval(timer);
    appState.remove();
    stops.forEach(stop => stop());
    halt();
    useScanStore.setState({ obstacle: null });
  };
};

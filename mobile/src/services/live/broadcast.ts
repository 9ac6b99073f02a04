import { createStore } from 'zustand';

import { call } from '@/services/api/client';
import { isRefusal, OfflineError } from '@/services/api/errors';
import { readBattery } from '@/services/location/device';
import { confirm } from '@/store/overlayStore';
import { logger } from '@/utils/logger';
import { newId } from '@/utils/newId';
import { isRunning, liveApi } from '@outdoor/contract/live';
import { SECOND } from '@outdoor/contract/time';

import { deniedDevice } from './capture/access';
import type { CaptureDevice, CaptureSink, Facing } from './capture/types';
import { insist } from './insist';
import { Transmission, type TransmissionState } from './transmission';

export type Stage =
  | { name: 'ready' | 'preparing' }
  | { name: 'denied'; device: CaptureDevice }
  | { name: 'failed'; cause?: string }
  | ({ name: 'started'; sink: CaptureSink } & TransmissionState);

export interface BroadcastState {
  stage: Stage;
  facing: Facing;
  muted: boolean;
  /** The app is in the background, or another screen is in front. */
  away: boolean;
}

const LOW_BATTERY = 0.2;

/** A start whose reply was lost holds the host's one slot, so it is repeated under its own id. */
const STARTING_MS = 5 * SECOND;

const batteryAllows = async (): Promise<boolean> => {
  const level = await readBattery().catch(() => null);
  if (level === null || level > LOW_BATTERY) return true;
  return confirm({
    title: `Battery at ${Math.round(level * 100)}%`,
    message: 'Going live uses a lot of battery, and you may need this phone to call for help.',
    action: 'Go live anyway',
    cancel: 'Not now',
  });
};

/** What the host's screen shows and does, from the tap to the end of the stream. */
export class Broadcast {
  readonly store = createStore<BroadcastState>(() => ({
    stage: { name: 'ready' },
    facing: 'back',
    muted: false,
    away: false,
  }));
  private transmission?: Transmission;
  private attempt?: string;

  constructor(private readonly courseId: string) {}

  readonly start = async (): Promise<void> => {
    if (this.store.getState().stage.name === 'preparing') return;
    const id = (this.attempt = newId());
    this.show({ name: 'preparing' });
    try {
      if (!(await batteryAllows())) return this.show({ name: 'ready' });
      const device = await deniedDevice();
      if (device) return this.show({ name: 'denied', device });
      await this.transmission?.stop();
      if (this.attempt === id) await this.transmit(id);
    } catch (error) {
      logger.warn('The stream did not start', error);
      const explained = isRefusal(error) || error instanceof OfflineError;
      this.show({ name: 'failed', cause: explained ? error.message : undefined });
    }
  };

  readonly stop = (): void => {
    this.attempt = undefined;
    void this.transmission?.stop();
  };

  readonly flip = (): void =>
    this.store.setState(({ facing }) => ({ facing: facing === 'back' ? 'front' : 'back' }));

  readonly toggleMuted = (): void => {
    const muted = !this.store.getState().muted;
    this.transmission?.setMuted(muted);
    this.store.setState({ muted });
  };

  setAway(away: boolean): void {
    // First, so that a stream that ran out meanwhile ends before the camera could open again.
    this.transmission?.setPaused(away);
    this.store.setState({ away });
  }

  private async transmit(id: string): Promise<void> {
    const body = { id, courseId: this.courseId };
    const session = await insist(STARTING_MS, () => call(liveApi.start, { body }));
    if (!isRunning(session)) return this.show({ name: 'failed' });
    const transmission: Transmission = new Transmission(session, state => {
      // A stream that has ended may still hear from the server after the next one began.
      if (this.transmission !== transmission || (this.attempt ?? id) !== id) return;
      this.show({ name: 'started', sink: transmission.sink, ...state });
    });
    this.transmission = transmission;
    if (this.attempt !== id) return transmission.stop();
    const { muted, away } = this.store.getState();
    transmission.setPaused(away);
    transmission.setMuted(muted);
  }

  private show(stage: Stage): void {
    this.store.setState({ stage });
  }
}

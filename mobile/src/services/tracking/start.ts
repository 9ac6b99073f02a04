import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { restoreSession } from '@/services/api/credentials';
import { openHelpIn } from '@/services/help/actions';
import { defineBackgroundTask } from '@/services/location/backgroundTask';
import { readBattery } from '@/services/location/device';
import { refreshLocationAccess, useLocationStore } from '@/services/location/position';
import type { DevicePosition } from '@/services/location/types';
import { refreshAlertAccess } from '@/services/notifications/alertAccess';
import { sendQueue } from '@/services/queue/queue';
import { whileSignedIn } from '@/store/sessionStore';
import { isForeground } from '@/utils/appState';
import { HELP_RETRY_MS } from '@outdoor/contract/help';
import { hasElapsed } from '@outdoor/contract/reporting';
import { STALE_AFTER_MS } from '@outdoor/contract/signal';
import { SECOND } from '@outdoor/contract/time';

import { sendCheckIn } from './checkIn';
import { clock } from './clock';
import { watchContact } from './contactWatch';
import { watchCourses } from './courseWatch';
import { NO_OUTINGS, useOutingStore } from './outingStore';
import { createReporter } from './reporter';
import { createSources } from './sources';

const TICK_MS = 5 * SECOND;

/** The last fix, or the last moment at which none was expected. */
let fixExpectedSince: number | undefined;
let queueDrivenAt = -Infinity;

const watchFixes = (): void => {
  const { outings, fixesStalled } = useOutingStore.getState();
  const allowed = useLocationStore.getState().access?.state !== 'off';
  const now = clock.now();
  if (!allowed || !outings.some(outing => outing.sharing)) fixExpectedSince = undefined;
  else fixExpectedSince ??= now;
  const stalled = now - (fixExpectedSince ?? now) >= STALE_AFTER_MS;
  if (stalled !== fixesStalled) useOutingStore.setState({ fixesStalled: stalled });
};

/** Brings the system's services and notices into line with the outings. */
const settle = async (): Promise<void> => {
  await restoreSession();
  const { reporter } = useOutingStore.getState();
  await Promise.all([clock.restore(), reporter?.restored]);
  if (!useLocationStore.getState().access) await refreshLocationAccess();
  watchFixes();
  await Promise.all([sources.apply(), watchContact(useOutingStore.getState().outings)]);
};

const report = async (positions: DevicePosition[] = []): Promise<void> => {
  const { reporter } = useOutingStore.getState();
  const newest = positions.at(-1);
  if (reporter && newest) {
    useLocationStore.setState({ position: newest });
    fixExpectedSince = undefined;
    await reporter.record(positions);
  }
  await reporter?.tick();
  await settle();
};

const sources = createSources(position => void report([position]));

const driveQueue = async (): Promise<void> => {
  if (!hasElapsed(clock.now() - queueDrivenAt, HELP_RETRY_MS)) return;
  queueDrivenAt = clock.now();
  // Android ends the job after 15 s, so it waits for help alone.
  void sendQueue.flush(['small', 'upload']);
  await sendQueue.flush(['help']);
};

/** May run with no screen mounted, every timer frozen and the process just started. */
const onBackgroundFixes = async (positions: DevicePosition[]): Promise<void> => {
  await Promise.all([restoreSession(), clock.restore()]);
  // An unsent press keeps the task alive, so the queue is read before anything is decided.
  if (queueDrivenAt === -Infinity) await sendQueue.reload();
  await Promise.all([report(positions), driveQueue()]);
};

const beginReporting = (userId: string): (() => void) => {
  const reporter = createReporter({
    userId,
    storage: AsyncStorage,
    clock,
    isForeground,
    helpIn: openHelpIn,
    readBattery,
    checkIn: (courseId, body) => sendCheckIn(userId, courseId, body),
  });
  useOutingStore.setState({ reporter });
  reporter.view.subscribe(({ outings }) => {
    useOutingStore.setState({ outings });
    void settle();
  });
  const stopWatching = watchCourses(userId, reporter);
  const timer = setInterval(() => void report(), TICK_MS);

  return () => {
    clearInterval(timer);
    stopWatching();
    void reporter.close();
    useOutingStore.setState(NO_OUTINGS);
    useLocationStore.setState({ position: null });
    void settle();
  };
};

export const startTracking = (): void => {
  defineBackgroundTask(onBackgroundFixes);
  whileSignedIn(user => (user.role === 'parent' ? undefined : beginReporting(user.id)));
  useLocationStore.subscribe(({ access }, before) => access !== before.access && void settle());
  AppState.addEventListener('change', async state => {
    if (state === 'active') {
      await Promise.all([refreshLocationAccess(), refreshAlertAccess()]);
      void useOutingStore.getState().reporter?.prompt();
    }
    await settle();
  });
};

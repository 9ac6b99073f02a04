/* eslint-disable @typescript-eslint/no-require-imports -- Each launch loads the app's modules anew. */
import { setTimeout as pause } from 'node:timers/promises';

import { offsetBy } from '@outdoor/contract/geo';

import { fakeSocket } from './fakeSocket';
import { memoryStorage } from './memoryStorage';
import { openNetwork } from './network';
import { resetSystem, system } from './system';
import { launchSchool } from '../../../server/tests/support/launch';

export const TRAILHEAD = { lat: 35.0116, lng: 135.7681 };

const realNow = Date.now.bind(Date);
const realUptime = performance.now.bind(performance);

/** Waits in real time, while the app's own timers stay frozen. */
export const eventually = async (check: () => unknown): Promise<void> => {
  for (const deadline = realNow() + 30_000; ; await pause(10)) {
    try {
      return void (await check());
    } catch (error) {
      if (realNow() > deadline) throw error;
    }
  }
};

/**
 * The app's real services with no screen, against a real server. Only the system is faked: timers
 * are frozen, the process can be killed, and the socket says nothing unless a test scripts it.
 */
export const withPocket = () => {
  const disk = memoryStorage();
  const keychain = memoryStorage();
  let aheadMs = 0;

  const pocket = {
    school: {} as Awaited<ReturnType<typeof launchSchool>>,
    network: {} as Awaited<ReturnType<typeof openNetwork>>,
    socket: fakeSocket(),
    disk,
    keychainLocked: false,
    clockErrorMs: 0,
    /** How much older than the present the receiver's fixes are. */
    fixLagMs: 0,
    at: TRAILHEAD,
    /** A module of the running process. */
    load: (path: string) => require(`@/${path}`),
    setAppState: (state: 'active' | 'background') => require('./system').setAppState(state),

    /** Kills the process, if there is one, and starts the app as its entry file does. */
    launch: async (appState: 'active' | 'background', { realSocket = false } = {}) => {
      jest.clearAllTimers();
      jest.resetModules();
      system.watchers.clear();
      system.appState = appState;
      jest.doMock('@react-native-async-storage/async-storage', () => disk);
      jest.doMock('expo-secure-store', () => ({
        getItemAsync: (key: string) =>
          pocket.keychainLocked ? Promise.reject(new Error('Locked')) : keychain.getItem(key),
        setItemAsync: keychain.setItem,
        deleteItemAsync: keychain.removeItem,
      }));
      if (realSocket) jest.dontMock('@/services/socket/transport');
      else jest.doMock('@/services/socket/transport', () => pocket.socket);
      pocket.load('services/start').startServices();
      await pocket.load('services/api/credentials').restoreSession();
    },

    /** Opens the app, signs in and waits for the first check-in to be answered. */
    open: async ({ session }: { session: object }, options = {}) => {
      await pocket.launch('active', options);
      pocket.load('store/sessionStore').useSessionStore.setState({ serverUrl: pocket.network.url });
      await pocket.load('services/api/credentials').beginSession(session);
      await eventually(() => expect(pocket.outing().outings).not.toEqual([]));
      await pocket.outing().reporter.tick();
    },

    outing: () => pocket.load('services/tracking/outingStore').useOutingStore.getState(),
    callForHelp: () => pocket.load('services/help/actions').callForHelp(),
    unsentPresses: () => pocket.load('services/help/actions').helpSender.presses.items(),

    wait: async (ms: number) => {
      aheadMs += ms;
      await pocket.school.advanceClock(ms);
    },

    /** The system delivers a fix every `every` seconds while the phone moves east. */
    walk: async (seconds: number, { speed = 0, every = 1 } = {}) => {
      for (let elapsed = 0; elapsed < seconds; elapsed += every) {
        await pocket.wait(every * 1000);
        pocket.at = offsetBy(pocket.at, speed * every, 0);
        const coords = { latitude: pocket.at.lat, longitude: pocket.at.lng, accuracy: 8 };
        const timestamp = Date.now() - pocket.fixLagMs;
        await require('expo-task-manager').deliverToTask([{ coords, timestamp }]);
      }
    },

    serverNow: () => realNow() + aheadMs,
  };

  beforeAll(async () => {
    pocket.school = await launchSchool();
  });
  beforeEach(async () => {
    resetSystem();
    disk.entries.clear();
    keychain.entries.clear();
    Object.assign(pocket, { keychainLocked: false, clockErrorMs: 0, fixLagMs: 0, at: TRAILHEAD });
    pocket.network = await openNetwork(pocket.school.url);
    // They stay frozen after the test too, or a late reply could start one that keeps Jest alive.
    jest.useFakeTimers({
      doNotFake: ['Date', 'performance', 'hrtime', 'nextTick', 'queueMicrotask', 'setImmediate'],
    });
    // A spy would keep a record of every call.
    Date.now = () => realNow() + aheadMs + pocket.clockErrorMs;
    performance.now = () => realUptime() + aheadMs;
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });
  afterEach(async () => {
    await pocket.load('services/api/credentials').forgetSession();
    pocket.network.close();
    Date.now = realNow;
    performance.now = realUptime;
  });
  afterAll(() => pocket.school.close());

  return pocket;
};

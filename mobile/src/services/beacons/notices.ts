import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'date-fns/format';

import { showNotification } from '@/services/notifications/device';
import { inTurn } from '@/utils/inTurn';
import type { BeaconResource } from '@outdoor/contract/beacons';

/** One record for the device, replaced each day, so that it never becomes a history of places. */
const STORAGE_KEY = 'beacons:shown';

interface Shown {
  day: string;
  keys: string[];
}

let shown: Shown | undefined;
const turn = inTurn();

/** Shows a resource unless this user has had it on this calendar day. Sightings come in bursts. */
export const notifyOnceADay = (userId: string, resource: BeaconResource): Promise<void> =>
  turn(async () => {
    const { id, title, body } = resource;
    const day = format(Date.now(), 'yyyy-MM-dd');
    const key = `${userId}:${id}`;
    shown ??= JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') as Shown;
    const keys = shown.day === day ? shown.keys : [];
    if (keys.includes(key)) return;

    const opens = { name: 'Beacon', params: { resourceId: id } } as const;
    await showNotification({ id: `beacon:${id}`, title, body, priority: 'normal', opens });
    shown = { day, keys: [...keys, key] };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(shown));
  });

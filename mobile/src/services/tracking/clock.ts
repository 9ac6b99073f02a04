import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSteadyClock } from './steadyClock';

export const clock = createSteadyClock({
  storage: AsyncStorage,
  wall: () => Date.now(),
  uptime: () => performance.now(),
});

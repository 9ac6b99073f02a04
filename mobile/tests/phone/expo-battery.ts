import { system } from '../support/system';

export const getBatteryLevelAsync = async () => system.battery;

import { normaliseUuid, type BeaconIdentity } from '@outdoor/contract/beacons';

/** Apple's company id, type 2 and length 21; then the UUID, major, minor and signal power. */
const IBEACON = /^4c000215(.{32})(.{4})(.{4}).{2}/;
const MANUFACTURER_DATA = 0xff;

/** Both in base64, as react-native-ble-plx gives them. */
interface Advertisement {
  manufacturerData: string | null;
  rawScanRecord: string | null;
}

const bytesOf = (base64: string | null): number[] =>
  Array.from(atob(base64 ?? ''), character => character.charCodeAt(0));

const readFrame = (bytes: number[]): BeaconIdentity | undefined => {
  const hex = bytes.map(byte => byte.toString(16).padStart(2, '0')).join('');
  const [, uuid, major, minor] = IBEACON.exec(hex) ?? [];
  if (!uuid || !major || !minor) return undefined;
  return {
    beaconUuid: normaliseUuid(uuid),
    major: parseInt(major, 16),
    minor: parseInt(minor, 16),
  };
};

/** A record is a run of blocks: a length, a type, then the data. */
const manufacturerBlocksOf = (record: number[]): number[][] => {
  const blocks: number[][] = [];
  for (let at = 0, length = record[0]; length; at += length + 1, length = record[at]) {
    if (record[at + 1] === MANUFACTURER_DATA) blocks.push(record.slice(at + 2, at + 1 + length));
  }
  return blocks;
};

/** `manufacturerData` holds only the last such block, and many beacons add one of their maker's. */
export const readBeacon = (advertisement: Advertisement): BeaconIdentity | undefined =>
  readFrame(bytesOf(advertisement.manufacturerData)) ??
  manufacturerBlocksOf(bytesOf(advertisement.rawScanRecord)).map(readFrame).find(Boolean);

import { roundCoordinate, type Point } from '@outdoor/contract/geo';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIGNED = `-?${NUMBER}`;

/** A link's pin comes before the middle of the view that it was copied from. */
const LINK_PATTERNS = [
  `!3d(${SIGNED})!4d(${SIGNED})`,
  `mlat=(${SIGNED})&mlon=(${SIGNED})`,
  String.raw`(?:[?&](?:q|query|ll|coordinate)=|@|^geo:)(${SIGNED})(?:,|%2C)[+\s]?(${SIGNED})`,
  String.raw`map=\d+/(${SIGNED})/(${SIGNED})`,
].map(pattern => new RegExp(pattern, 'i'));

const SIXTIETHS = String.raw`(?:\s*(${NUMBER})\s*['′’](?:\s*(${NUMBER})\s*(?:["”]|['′’]{2}))?)?`;
const ANGLE = String.raw`([-+]?)(${NUMBER})\s*°?${SIXTIETHS}\s*([NSEW]?)`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}[\s,;]+${ANGLE}\)?$`, 'i');
const DECIMAL_COMMAS = /^(-?\d+),(\d+)[,;]?\s+(-?\d+),(\d+)$/;

const angleOf = ([sign, degrees, minutes, seconds, side]: (string | undefined)[]): number =>
  (Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600) *
  (sign === '-' || /[SW]/i.test(side ?? '') ? -1 : 1);

const readPair = (text: string): [number, number] | null => {
  const link = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (link) return [Number(link[1]), Number(link[2])];
  const pair = PAIR.exec(text.replace(DECIMAL_COMMAS, '$1.$2 $3.$4'));
  if (!pair) return null;
  const [first, second] = [angleOf(pair.slice(1, 6)), angleOf(pair.slice(6))];
  return /[EW]/i.test(pair[5] ?? '') ? [second, first] : [first, second];
};

/** Reads coordinates as maps apps copy them, or a link that holds them. */
export const parseCoordinates = (typed: string): Point | null => {
  const pair = readPair(typed.normalize('NFKC').replace(/−/g, '-').replace(/\s+/g, ' ').trim());
  if (!pair || Math.abs(pair[0]) > 90 || Math.abs(pair[1]) > 180) return null;
  return { lat: roundCoordinate(pair[0]), lng: roundCoordinate(pair[1]) };
};

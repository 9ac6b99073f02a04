import { requiredText } from '@outdoor/contract/fields';
import { isNullIsland, roundCoordinate } from '@outdoor/contract/geo';
import { PLACE_LIMITS, type Place } from '@outdoor/contract/places';

import { readTable, rowError } from '../infra/csv';
import { invalid } from '../infra/errors';

type NewPlace = Omit<Place, 'id'>;

interface Axis {
  label: string;
  limit: number;
  /** The letters of the positive side and of the negative one. */
  sides: [string, string];
  example: string;
}

const LATITUDE: Axis = { label: 'latitude', limit: 90, sides: ['N', 'S'], example: '25.0330' };
const LONGITUDE: Axis = { label: 'longitude', limit: 180, sides: ['E', 'W'], example: '121.5654' };

const HEADINGS = {
  name: ['name', 'placename', 'place', '名稱', '名称', '地名', '地點'],
  lat: ['latitude', 'lat', '緯度', '纬度'],
  lng: ['longitude', 'lng', 'lon', 'long', '經度', '经度', '経度'],
};

const DEGREES = /^([+-]?)(\d{1,3}(?:[.,]\d*)?|[.,]\d+|\d(?:[.,]\d+)?E[+-]?\d+)°?([NSEW]?)$/;

/** A spreadsheet's row of sums can look just like a position. */
const SUMS = /^((grand|sub) ?)?(totals?|sum):?$/i;

const nameSchema = requiredText('the name', PLACE_LIMITS.name);

/** No coordinate reaches a thousand, so a comma in one can only be its decimal mark. */
const readDegrees = (cell: string, axis: Axis, row: number): number => {
  const typed = cell.normalize('NFKC').replace(/\s/g, '').replace(/^[−–]/, '-').toUpperCase();
  const [, sign, digits, side] = DEGREES.exec(typed) ?? [];
  const degrees = Number(digits?.replace(',', '.'));
  if (!(degrees <= axis.limit) || (side && (sign || !axis.sides.includes(side)))) {
    const found = cell ? `"${cell.slice(0, 40)}" is not a ${axis.label}` : `no ${axis.label}`;
    throw rowError(row, `${found}. Write degrees up to ${axis.limit}, like ${axis.example}.`);
  }
  return roundCoordinate(sign === '-' || side === axis.sides[1] ? -degrees : degrees);
};

const readPlace = (row: number, cells: (string | undefined)[]): NewPlace => {
  const [nameCell = '', latCell = '', lngCell = ''] = cells;
  const name = nameSchema.safeParse(nameCell);
  if (!name.success) throw rowError(row, `${name.error.issues[0]?.message}.`);
  const lat = readDegrees(latCell, LATITUDE, row);
  const lng = readDegrees(lngCell, LONGITUDE, row);
  if (isNullIsland({ lat, lng })) throw rowError(row, '0, 0 is open sea. Fill in the position.');
  return { name: name.data, lat, lng };
};

/** Reads a CSV file of places. One doubtful row refuses it all, since a wrong tag looks right. */
export const readPlaces = (text: string): NewPlace[] => {
  const { columns, rows } = readTable(text, HEADINGS, PLACE_LIMITS.perSchool);
  const { name, lat, lng } = columns ?? {};
  if (name === undefined || lat === undefined || lng === undefined) {
    throw invalid('text', 'The file needs the headings Name, Latitude and Longitude.');
  }
  const places = rows
    .filter(({ cells }) => !cells.some(cell => SUMS.test(cell)))
    .map(({ row, cells }) => readPlace(row, [cells[name], cells[lat], cells[lng]]));
  if (places.length === 0) throw invalid('text', 'The file has headings but no places.');
  return places;
};

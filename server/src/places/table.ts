import { requiredText } from '@outdoor/contract/fields';
import { isNullIsland, roundCoordinate } from '@outdoor/contract/geo';
import { PLACE_LIMITS, type Place } from '@outdoor/contract/places';

import { readTable } from '../infra/csv';
import { invalid, type HttpError } from '../infra/errors';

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
  name: [
    'name',
    'placename',
    'place',
    'location',
    'title',
    'label',
    '名稱',
    '名称',
    '地名',
    '地點',
  ],
  lat: ['latitude', 'lat', '緯度', '纬度'],
  lng: ['longitude', 'lng', 'lon', 'long', '經度', '经度', '経度'],
};

const DEGREES = /^([+-]?)(\d{1,3}(?:[.,]\d*)?|[.,]\d+|\d(?:[.,]\d+)?E[+-]?\d+)°?([NSEW]?)$/;

/** A spreadsheet's row of sums can look just like a position. */
const SUMS = /^((grand|sub) ?)?(totals?|sum):?$/i;

const nameSchema = requiredText('The name', PLACE_LIMITS.name);

const atRow = (row: number, problem: string): HttpError =>
  invalid('text', `Row ${row}: ${problem}.`);

/** No coordinate reaches a thousand, so a comma in one can only be its decimal mark. */
const readDegrees = (cell: string, axis: Axis, row: number): number => {
  const typed = cell.normalize('NFKC').replace(/\s/g, '').replace(/^[−–]/, '-').toUpperCase();
  const [, sign, digits, side] = DEGREES.exec(typed) ?? [];
  const degrees = Number(digits?.replace(',', '.'));
  if (!(degrees <= axis.limit) || (side && (sign || !axis.sides.includes(side)))) {
    const found = cell ? `"${cell.slice(0, 40)}" is not a ${axis.label}` : `no ${axis.label}`;
    throw atRow(row, `${found}. Write degrees up to ${axis.limit}, like ${axis.example}`);
  }
  return roundCoordinate(sign === '-' || side === axis.sides[1] ? -degrees : degrees);
};

const readPlace = (row: number, cells: Record<'name' | 'lat' | 'lng', string>): NewPlace => {
  const name = nameSchema.safeParse(cells.name.normalize('NFC').replace(/\s+/g, ' '));
  if (!name.success) throw atRow(row, name.error.issues[0]?.message ?? 'no name');
  const lat = readDegrees(cells.lat, LATITUDE, row);
  const lng = readDegrees(cells.lng, LONGITUDE, row);
  if (isNullIsland({ lat, lng })) throw atRow(row, '0, 0 is open sea. Fill in the position');
  return { name: name.data, lat, lng };
};

/** Reads a CSV file of places. One doubtful row refuses it all, since a wrong tag looks right. */
export const readPlaces = (text: string): NewPlace[] => {
  const table = readTable(text, HEADINGS, ['name', 'lat', 'lng']);
  if (!table) throw invalid('text', 'The file needs the headings Name, Latitude and Longitude.');
  const rows = table.rows.filter(({ cells }) => !cells.some(cell => SUMS.test(cell)));
  if (rows.length === 0) throw invalid('text', 'The file has headings but no places.');
  return rows.map(({ row, cells }) => {
    if (cells.slice(table.width).some(Boolean)) {
      throw atRow(row, 'it has more values than headings. Put a value with a comma in quotes');
    }
    const cell = (column: keyof typeof HEADINGS): string => cells[table.columns[column]!] ?? '';
    return readPlace(row, { name: cell('name'), lat: cell('lat'), lng: cell('lng') });
  });
};

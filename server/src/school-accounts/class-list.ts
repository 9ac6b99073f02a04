import type { z } from 'zod';

import { displayNameSchema } from '@outdoor/contract/accounts';
import { groupInputSchema } from '@outdoor/contract/courses';
import { LIMITS } from '@outdoor/contract/limits';

import { readTable, rowError, type Row } from '../infra/csv';
import { invalid } from '../infra/errors';

export interface ListedName {
  row: number;
  displayName: string;
  groupName: string | null;
}

// prettier-ignore
const HEADINGS = {
  name: [
    'name', 'names', 'full name', 'display name', 'pupil', 'pupils', 'pupil name', "pupil's name",
    'student', 'students', 'student name', "student's name", 'child', 'child name', "child's name",
    'nom', 'nombre', '姓名', '学生姓名', '學生姓名', '学生', '學生', '名字', '氏名', '名前',
  ],
  given: ['given name', 'given names', 'given', 'first name', 'first', 'forename', 'prénom', 'Vorname', '名'],
  family: [
    'family name', 'family', 'last name', 'last', 'surname', 'nom de famille', 'Nachname',
    'apellido', 'apellidos', '姓', '姓氏',
  ],
  group: [
    'group', 'group name', 'team', 'groupe', 'Gruppe', 'grupo',
    '组', '組', '小组', '小組', '组别', '組別', '分组', '分組',
  ],
};

const FAMILY_NAME_FIRST =
  /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]+$/u;
const LIST_MARKER = /^(\d+[.)、 ]|[-•*] )\s*/;
const HEADER_ADVICE =
  'Put a header such as "Name, Group" or "Given name, Family name" above the pupils.';

const fullName = (given: string, family: string): string =>
  FAMILY_NAME_FIRST.test(family + given) ? family + given : `${given} ${family}`.trim();

const holds = (whole: string, half: string): boolean =>
  whole !== half &&
  (FAMILY_NAME_FIRST.test(whole) ? whole.startsWith(half) : ` ${whole} `.includes(` ${half} `));

const checked = (schema: z.ZodType<string>, row: number, value: string): string => {
  const { data, error } = schema.safeParse(value);
  if (error) throw rowError(row, `${error.issues[0]?.message}.`);
  return data;
};

/** A Chinese keyboard types wide commas. Beside another delimiter, they are part of a cell. */
const withPlainCommas = (text: string): string =>
  /[,;\t]/.test(text) ? text : text.replace(/[，；]/g, ',');

const readBareNames = (rows: Row[]): ListedName[] => {
  const names = rows.map(({ row, cells }) => {
    const [name = '', ...more] = cells.filter(Boolean);
    if (more.length > 0)
      throw rowError(row, `it has several columns, and none is named. ${HEADER_ADVICE}`);
    const displayName = name.replace(LIST_MARKER, '');
    if (displayName.includes('、'))
      throw rowError(row, 'it has several names. Put each on a line of its own.');
    return { row, displayName, groupName: null };
  });
  const [first, ...rest] = names.map(({ displayName }) => /[\d:：]/.test(displayName));
  if (first && rest.includes(false) && names[0]) {
    throw rowError(names[0].row, `"${names[0].displayName}" looks like a title. ${HEADER_ADVICE}`);
  }
  return names;
};

const readColumns = (
  columns: Partial<Record<keyof typeof HEADINGS, number>>,
  rows: Row[]
): ListedName[] => {
  const { name, given, family, group } = columns;
  if ((name ?? given ?? family) === undefined)
    throw invalid('text', `No column holds names. ${HEADER_ADVICE}`);

  return rows.map(({ row, cells }) => {
    const cell = (column: number | undefined): string => cells[column ?? -1] ?? '';
    // Beside just one of the two halves, "Name" is the other half, unless it already holds both.
    const halves = [given, family].filter(half => half !== undefined);
    const isWhole =
      name !== undefined && (halves.length === 0 || holds(cell(name), cell(halves[0])));
    const displayName = isWhole ? cell(name) : fullName(cell(given ?? name), cell(family ?? name));
    return { row, displayName, groupName: cell(group) || null };
  });
};

/** The pupils of a pasted list or CSV file, or a 400 that names the row and the cause. */
export const readClassList = (text: string): ListedName[] => {
  const { columns, rows } = readTable(withPlainCommas(text), HEADINGS, LIMITS.classListRows);
  const pupils = columns ? readColumns(columns, rows) : readBareNames(rows);
  if (pupils.length === 0) throw invalid('text', 'There are no pupils in this list.');

  return pupils.map(({ row, displayName, groupName }) => {
    if (
      /^(total|count|合计|合計|总计|總計)(\b|[:：]|$)/i.test(displayName) ||
      /^[^\p{L}]+$/u.test(displayName)
    ) {
      throw rowError(row, `"${displayName}" is not a name. Remove this row.`);
    }
    return {
      row,
      displayName: checked(displayNameSchema, row, displayName),
      groupName: groupName && checked(groupInputSchema.shape.name, row, groupName),
    };
  });
};

import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';
import { schoolAccountsApi } from '@outdoor/contract/school-accounts';

import { refusal, test } from './support/fixtures';
import { readClassList } from '../src/school-accounts/class-list';

const pupilsOf = (text: string) =>
  readClassList(text).map(pupil => [pupil.displayName, pupil.groupName]);

test.for([
  'Name,Group\nZoë Adams,Owls\n林小雨,Group 2\n',
  '\uFEFFNAME;group\r\nZoe\u0308 Adams;Owls\r\n林小雨;Group 2',
  'Class 5B, spring\n\n No. \t Full name \tGroup\n1\tZoë\u00A0 Adams \tOwls\n\t\t\n2\t林小雨\tGroup 2\n\n',
  'sep=;\nFamily name;Given name;Team\nAdams;Zoë;Owls\n林;小雨;Group 2',
  'first_name,last_name,group\r"Zoë","Adams","Owls"\rfirst_name,last_name,group\r小雨,林,Group 2',
  'Name,Surname,Group (optional)\nZoë,Adams,Owls\n小雨,林,Group 2',
  'Name,First name,Last name,Group\nZoë Adams,Zoë,Adams,Owls\n林小雨,小雨,林,Group 2',
  '五年乙班,,\n座號,姓名,組別\n1,Zoë Adams,Owls\n2,林小雨,Group 2',
])('%j gives the same pupils as a clean list', text => {
  expect(pupilsOf(text)).toEqual([
    ['Zoë Adams', 'Owls'],
    ['林小雨', 'Group 2'],
  ]);
});

test.for(['Zoë Adams\n\n林小雨\n', '1. Zoë Adams\n2. 林小雨', 'Class 5B\nname\nZoë Adams\n林小雨'])(
  '%j is one column of names',
  text =>
    expect(pupilsOf(text)).toEqual([
      ['Zoë Adams', null],
      ['林小雨', null],
    ])
);

test.for([
  ['Zoë Adams\nChen, Mei', /Row 2: it has several columns/],
  ['Name,Group\nZoë Adams\nChen, Mei,Owls', /Row 3: it has more cells/],
  ['Class 5B\nZoë Adams', /Row 1: "Class 5B" looks like a title/],
  ['Name,Group\nZoë,Owls\n,Owls', /Row 3: Name is required/],
  ['Name,Pupil\nZoë,Mei', /Row 1: "Name" and "Pupil" mean the same/],
  ['Name\nZo\uFFFD Adams', /Row 2: .*CSV UTF-8/],
  ['Name\n"Zoë\nMei', /Row 2: a quotation mark/],
  ['Name\nZoë\nTotal: 1', /Row 3: "Total: 1" is not a name/],
  [`Name\n${'Mei\n'.repeat(501)}`, /501 rows. The most is 500/],
  ['Name,Group\n', /no pupils/],
] as const)('%j is refused with its row and cause', ([text, message]) => {
  expect(() => readClassList(text)).toThrow(message);
});

test('an import makes accounts and groups once, and keeps two pupils with one name', async ({
  school,
}) => {
  const { teacher, params } = await school.outing({ pupils: 0 });
  const request = {
    params,
    body: { text: 'Name,Group\nTom Reid,group a\nTom Reid,Owls\n林小雨,' },
  };
  expect(await teacher.call(schoolAccountsApi.preview, request)).toMatchObject({
    newGroups: ['Owls'],
  });
  expect((await teacher.call(membersApi.list, { params })).items).toHaveLength(1);

  const doubleTap = await Promise.all(
    [1, 2].map(() => teacher.call(schoolAccountsApi.create, request))
  );
  const items = doubleTap.flatMap(reply => reply.items);
  expect(items.map(item => item.groupName)).toEqual(['Group A', 'Owls', null]);

  const tom = await school.signIn(items[0].username, items[0].password);
  expect((await tom.call(coursesApi.list, {})).items).toMatchObject([{ id: params.id }]);
  await tom.call(accountsApi.updateMe, { body: { displayName: 'Tommy' } });
  expect((await teacher.call(schoolAccountsApi.create, request)).items).toEqual([]);
  expect((await teacher.call(membersApi.list, { params })).items).toHaveLength(4);
});

test('one bad row creates nobody', async ({ school }) => {
  const { teacher, params } = await school.outing({ pupils: 0 });
  const body = { text: `Name,Group\nTom Reid,Owls\n${'x'.repeat(61)},Owls` };
  await expect(teacher.call(schoolAccountsApi.create, { params, body })).rejects.toMatchObject(
    refusal(400, { field: 'text' })
  );
  expect(await school.db.selectFrom('users').selectAll().execute()).toHaveLength(1);
});

test('a reset signs a school account out everywhere, and is for school accounts only', async ({
  school,
}) => {
  const { teacher, pupil, params } = await school.outing();
  const reset = (userId: string) =>
    teacher.call(schoolAccountsApi.resetPassword, { params: { ...params, userId } });
  const [first] = (
    await teacher.call(schoolAccountsApi.create, { params, body: { text: 'Tom Reid' } })
  ).items;
  const tom = await school.signIn(first.username, first.password);

  const { password } = await reset(tom.id);
  await expect(tom.call(accountsApi.me, {})).rejects.toMatchObject(refusal(401));
  await expect(school.signIn(first.username, first.password)).rejects.toMatchObject(refusal(401));
  expect((await school.signIn(first.username, password)).id).toBe(tom.id);
  await expect(reset(pupil.id)).rejects.toMatchObject(refusal(409));
});

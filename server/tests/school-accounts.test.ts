import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { accountsApi } from '@outdoor/contract/accounts';
import { coursesApi } from '@outdoor/contract/courses';
import { membersApi } from '@outdoor/contract/members';
import { schoolAccountsApi } from '@outdoor/contract/school-accounts';

import { refusal, test } from './support/fixtures';
import type { School } from './support/school';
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
  '姓名，組別\nZoë Adams，Owls\n林小雨，Group 2',
  '五年乙班,,\n座號,姓名,組別\n1,Zoë Adams,Owls\n2,林小雨,Group 2',
])('%j gives the same pupils as a clean list', text => {
  expect(pupilsOf(text)).toEqual([
    ['Zoë Adams', 'Owls'],
    ['林小雨', 'Group 2'],
  ]);
});

test.for([
  'Zoë Adams\n\n林小雨\n',
  '1. Zoë Adams\n2. 林小雨',
  '01 Zoë Adams\n02 林小雨',
  'Class 5B\nname\nZoë Adams\n林小雨',
])('%j is one column of names', text =>
  expect(pupilsOf(text)).toEqual([
    ['Zoë Adams', null],
    ['林小雨', null],
  ])
);

test.for([
  ['Zoë Adams\nChen, Mei', /Row 2: it has several columns/],
  ['Name,Group\nZoë Adams\nChen, Mei,Owls', /Row 3: it has more cells/],
  ['王小明、林小雨', /Row 1: it has several names/],
  ['王小明，甲組', /Row 1: it has several columns/],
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

test('an import sent again with its id gives the same passwords, and with another none', async ({
  school,
}) => {
  const { teacher, params } = await school.outing();
  const body = { id: randomUUID(), text: 'Mei Chen\nTom Reid\nTom Reid\nTom Reid\n林小雨' };
  const { items } = await teacher.call(schoolAccountsApi.create, { params, body });
  expect(new Set(items.map(({ password }) => password)).size).toBe(4);

  expect((await teacher.call(schoolAccountsApi.create, { params, body })).items).toEqual(items);
  await school.signIn(items[3].username, items[3].password);
  const another = { params, body: { ...body, id: randomUUID() } };
  expect((await teacher.call(schoolAccountsApi.create, another)).items).toEqual([]);
});

const withEarlierClass = async (school: School) => {
  const { teacher, params: earlier } = await school.outing({ pupils: 0 });
  const { items: accounts } = await teacher.call(schoolAccountsApi.create, {
    params: earlier,
    body: { text: 'Tom Reid\n林小雨\nZoë Adams' },
  });
  const { id } = await teacher.call(coursesApi.create, { body: { title: 'Hill climb' } });
  const namesakes = async (text: string) =>
    (await teacher.call(schoolAccountsApi.preview, { params: { id }, body: { text } })).pupils.map(
      pupil => pupil.namesake
    );
  return { teacher, accounts, params: { id }, namesakes };
};

test('a class imported into a second course keeps its accounts', async ({ school }) => {
  const { teacher, accounts, params, namesakes } = await withEarlierClass(school);
  const text = 'tom reid\n林 小雨\nNew Girl';
  expect(await namesakes(text)).toMatchObject([
    { userId: accounts[0].userId, courseTitle: 'River walk', likely: true },
    { userId: accounts[1].userId, likely: true },
    null,
  ]);

  const samePupils = accounts.map(({ userId }) => userId);
  const { items } = await teacher.call(schoolAccountsApi.create, {
    params,
    body: { text, samePupils },
  });
  expect(items).toMatchObject([{ displayName: 'New Girl' }]);
  expect((await teacher.call(membersApi.list, { params })).items).toHaveLength(4);
  const tom = await school.signIn(accounts[0].username, accounts[0].password);
  expect((await tom.call(coursesApi.list, {})).items).toHaveLength(2);
});

test('one shared name in another class is not taken for the same child', async ({ school }) => {
  const { teacher, params, namesakes } = await withEarlierClass(school);
  const text = 'Tom Reid\nAda Okafor\nYuki Sato';
  expect(await namesakes(text)).toMatchObject([{ likely: false }, null, null]);
  const { items } = await teacher.call(schoolAccountsApi.create, { params, body: { text } });
  expect(items).toHaveLength(3);
});

test("a list never enrols another teacher's pupil, or one who was removed", async ({ school }) => {
  const { teacher, accounts, params, namesakes } = await withEarlierClass(school);
  const body = { text: 'Tom Reid', samePupils: [accounts[0].userId] };
  const other = await school.outing({ pupils: 0 });
  const { items } = await other.teacher.call(schoolAccountsApi.create, {
    params: other.params,
    body,
  });
  expect(items).toHaveLength(1);
  expect(items[0].userId).not.toBe(accounts[0].userId);

  await teacher.call(schoolAccountsApi.create, { params, body });
  await teacher.call(membersApi.remove, { params: { ...params, userId: accounts[0].userId } });
  expect(await namesakes('Tom Reid')).toEqual([null]);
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

test("a teacher cannot reset another class's password through a course of their own", async ({
  school,
}) => {
  const { accounts } = await withEarlierClass(school);
  const [{ userId, username, password }] = accounts;
  const { teacher, params } = await school.outing({ pupils: 0 });
  await expect(
    teacher.call(schoolAccountsApi.resetPassword, { params: { ...params, userId } })
  ).rejects.toMatchObject(refusal(404));
  expect((await school.signIn(username, password)).id).toBe(userId);
});

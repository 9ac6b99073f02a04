import { eventually, withPocket } from '../support/pocket';

const pocket = withPocket();

test('a pupil stays missing when the signal goes just after the roll call is sent', async () => {
  const { teacher, pupil, course } = await pocket.school.outing();
  await pocket.open(teacher);
  const { queryClient } = pocket.load('services/api/queryClient');
  const { membersQuery } = pocket.load('hooks/useMembers');
  const { takeRollCall, rollCalls, safetyQuery } = pocket.load('services/safety/safety');
  const known = query => queryClient.getQueryData(query(course.id).queryKey);
  await eventually(() => expect(known(membersQuery) && known(safetyQuery)).toBeTruthy());

  queryClient.getQueryCache().subscribe(() => {
    if (known(safetyQuery)?.lastRollCall) pocket.network.state = 'down';
  });
  await takeRollCall(course.id, [{ pupilId: pupil.id, attendance: 'missing' }]);
  await eventually(() => expect(pocket.network.state).toBe('down'));
  await eventually(() => {
    jest.advanceTimersByTime(200);
    expect(rollCalls.items()).toEqual([]);
  });
  expect(known(membersQuery).find(({ userId }) => userId === pupil.id).attendance).toBe('missing');
});

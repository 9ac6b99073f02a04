import { test as base } from 'vitest';

import { openSchool, type School } from './school';

/** `test('…', async ({ school }) => …)` gets a server of its own. */
export const test = base.extend<{ school: School }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  school: async ({}, provide) => {
    const school = await openSchool();
    await provide(school);
    await school.close();
  },
});

/** For `await expect(call).rejects.toMatchObject(refusal(403))`. */
export const refusal = (status: number, body: { code?: string; field?: string } = {}) => ({
  status,
  body,
});

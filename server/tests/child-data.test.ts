import { readFileSync } from 'node:fs';

import { expect } from 'vitest';

import { test } from './support/fixtures';

test('the page on what is stored about a child accounts for every table', async ({ school }) => {
  const page = readFileSync(new URL('../../docs/child-data.md', import.meta.url), 'utf8');
  const tables = (await school.db.introspection.getTables()).map(({ name }) => name);
  expect(tables).toContain('fixes');
  expect(tables.filter(name => !page.includes(`\`${name}\``))).toEqual([]);
});

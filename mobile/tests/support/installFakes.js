/* global jest, __dirname */
const fs = require('node:fs');
const path = require('node:path');

// Each file in tests/phone stands in for the package that it is named after.
const folder = path.join(__dirname, '../phone');

for (const file of fs.readdirSync(folder, { recursive: true })) {
  const name = /^(.+)\.[jt]sx?$/.exec(file.replaceAll(path.sep, '/'))?.[1];
  if (name) jest.doMock(name, () => require(path.join(folder, file)));
}

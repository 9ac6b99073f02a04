#!/usr/bin/env node
import { Command } from 'commander';

import { COMMANDS } from './commands';
import { explain } from './explain';
import { version } from '../../../package.json';
import { readSettings } from '../infra/settings';

const SETTINGS_HELP = `
Settings are environment variables. Give every command the same ones:
  DATA_DIR       the folder of the database and media (default: ./data)
  DATABASE_URL   a PostgreSQL database, in place of SQLite
  S3_BUCKET_URL  a bucket for media, with S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY
  HOST, PORT     where to listen (default: 127.0.0.1, 3000)
docs/settings.md in the source lists the rest.`;

const program = new Command('outdoor-learning')
  .description('The server and web app of Outdoor Learning Social.')
  .version(version)
  .addHelpText('afterAll', SETTINGS_HELP);

for (const { usage, summary, details, run } of COMMANDS) {
  program
    .command(usage)
    .summary(summary)
    .description(`${summary}. ${details}`)
    .action((argument: string) => run(readSettings(process.env), argument));
}

// What is stored about children is for the server's own user alone.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}

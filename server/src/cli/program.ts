import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { resetPassword } from './reset-password';
import { runServer } from './run-server';
import { version } from '../../../package.json';
import { runDemo } from '../demo/demo';
import { readSettings } from '../infra/settings';

const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));

const settings = () => readSettings(process.env);

const untilStopped = (stop: () => Promise<void>): void => {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stop().finally(() => process.exit()));
  }
};

export const program = new Command('outdoor-learning')
  .description('The server and web app of Outdoor Learning Social.')
  .version(version);

program
  .command('serve')
  .description('Run the server and the web app.')
  .action(async () => {
    const server = await runServer(settings(), WEB_ROOT);
    console.log(`Outdoor Learning Social is at ${server.url}/app/`);
    console.log(`Staff code, for teachers to sign up: ${server.staffCode}`);
    untilStopped(server.close);
  });

program
  .command('demo')
  .description('Run a throw-away school with a class out walking.')
  .argument('[track]', 'a GPX file for the class to follow')
  .action(async (track?: string) => untilStopped(await runDemo(settings(), WEB_ROOT, track)));

program
  .command('reset-password')
  .description('Give an account a new password, and sign it out everywhere.')
  .argument('<login>', 'an e-mail address, or the username of a school account')
  .action(async (login: string) => {
    console.log(`New password: ${await resetPassword(settings(), login)}`);
  });

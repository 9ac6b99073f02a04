import { fileURLToPath } from 'node:url';

import { resetPassword } from './reset-password';
import { runServer } from './run-server';
import { runDemo } from '../demo/demo';
import { readSettings } from '../infra/settings';

const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));

const USAGE = `Usage:
  serve                  Run the server and the web app
  demo [FILE.gpx]        Run a throw-away school with a class out walking
  reset-password LOGIN   Give an account a new password, and sign it out everywhere`;

/** A command that keeps running gives the way to stop it. */
const start = async (): Promise<(() => Promise<void>) | void> => {
  const [command, argument] = process.argv.slice(2);
  const settings = readSettings(process.env);

  if (command === 'demo') return runDemo(settings, WEB_ROOT, argument);
  if (command === 'reset-password' && argument) {
    return console.log(`New password: ${await resetPassword(settings, argument)}`);
  }
  if (command !== 'serve') throw new Error(USAGE);
  const server = await runServer(settings, WEB_ROOT);
  console.log(`Outdoor Learning Social is at ${server.url}/app/`);
  console.log(`Staff code, for teachers to sign up: ${server.staffCode}`);
  return server.close;
};

try {
  const stop = await start();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void stop?.().finally(() => process.exit()));
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

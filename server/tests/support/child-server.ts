import { runServer } from '../../src/cli/run-server';
import { readSettings } from '../../src/infra/settings';

// The real server on its files, with a clock that the parent process can move.

let skippedMs = Number(process.env.SKIPPED_MS);
const clock = { now: () => Date.now() + skippedMs };
const server = await runServer(readSettings(process.env), process.env.WEB_ROOT, { clock });

process.on('message', async (totalSkippedMs: number) => {
  skippedMs = totalSkippedMs;
  await server.core.scheduler.runAll();
  process.send!('moved');
});
process.on('disconnect', () => process.exit());
process.send!(server.url);

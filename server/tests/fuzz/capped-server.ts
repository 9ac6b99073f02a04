import { ROUTES } from '../access/table';
import { buildWorld, dumpTables, type Who } from '../access/world';
import { CHECKOUT } from '../cli/command';
import { openSchool } from '../support/school';
import { removeVideos } from '../support/videos';

// The real server with a full world in it, in a process of its own so that its memory can be capped.

const school = await openSchool({
  frozenClock: true,
  env: { RATE_LIMITS: 'off' },
  webRoot: `${CHECKOUT}/dist/web`,
});
const world = await buildWorld(school);
await school.core.scheduler.stop();
await removeVideos();

const everyId = JSON.stringify(await dumpTables(school)).match(/[\da-f]{8}-[\da-f-]{27}/g);
const { pupil } = world.people;

export const answers = {
  facts: () => ({
    url: school.url,
    now: school.clock.now(),
    ids: [...new Set(everyId)],
    params: { id: world.course.id, userId: pupil.id },
    tokens: Object.fromEntries(
      Object.entries(world.people).map(([who, { session }]) => [who, session.accessToken])
    ),
    pupil: { login: pupil.login, refreshToken: pupil.session.refreshToken },
    clip: world.clip,
    photo: world.photo,
  }),
  /** A request that the route accepts from this person. */
  sample: async (route: string, who: Who) =>
    (await ROUTES[route]?.request?.(world, world.people[who])) ?? {},
  restore: world.restore,
  runJobs: () => school.advanceClock(0),
  peakMegabytes: () => process.resourceUsage().maxRSS / 1024,
};

process.on('message', async ({ name, args }) =>
  process.send!({ result: await answers[name](...args) })
);
process.on('disconnect', () => school.close().finally(() => process.exit()));
process.send!({});

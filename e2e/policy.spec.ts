import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, test } from './support/fixtures';
import { riverWalk } from './support/riverWalk';
import { launchSchool } from '../server/tests/support/launch';
import { cardJpeg } from '../server/tests/support/pictures';

// Every browser test fails on a violation of the policy. These two show what it allows and refuses.

/** Another origin, which records what it is asked for. */
const otherHost = async (answer: RequestListener) => {
  const asked: string[] = [];
  const server = createServer((request, reply) => {
    asked.push(request.url!);
    answer(request, reply.setHeader('access-control-allow-origin', '*'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { origin, asked, close: () => server.close().closeAllConnections() };
};

const tilesAsked: string[] = [];
const withTileHost = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  school: async ({}, provide) => {
    const picture = await cardJpeg();
    const tiles = await otherHost(({ url }, reply) => {
      tilesAsked.push(url!);
      reply.end(url!.endsWith('.jpg') ? picture : '');
    });
    const at = `${tiles.origin}/{z}/{x}/{y}`;
    const style = {
      version: 8,
      sources: {
        photo: { type: 'raster', tiles: [`${at}.jpg`] },
        paths: { type: 'vector', tiles: [`${at}.pbf`] },
      },
      layers: [
        { id: 'photo', type: 'raster', source: 'photo' },
        { id: 'paths', type: 'line', source: 'paths', 'source-layer': 'paths' },
      ],
    };
    const styles = await otherHost((_request, reply) => reply.end(JSON.stringify(style)));
    const school = await launchSchool({ MAP_STYLE_URL: styles.origin, MAP_HOSTS: tiles.origin });
    await provide(school);
    await school.close();
    for (const host of [tiles, styles]) host.close();
  },
});

withTileHost(
  'the map and its worker get tiles from a host in MAP_HOSTS',
  async ({ school, phone }) => {
    const { teacher, pathTo } = await riverWalk(school, { Otters: ['Mia Chen'] });
    await phone(teacher, { path: pathTo('map') });
    await expect
      .poll(() => [...new Set(tilesAsked.map(url => url.slice(-3)))].sort())
      .toEqual(['jpg', 'pbf']);
  }
);

test('markup that gets into the page can neither run, restyle it nor call out', async ({
  school,
  page,
}) => {
  const stranger = await otherHost((_request, reply) => reply.end());
  await page.goto(`${school.url}/app/`);
  const refused = await page.evaluateHandle(origin => {
    const directives = new Set<string>();
    document.addEventListener('securitypolicyviolation', event =>
      directives.add(event.effectiveDirective)
    );
    const markup = `<style>body { display: none }</style><img src="${origin}" onerror="document.title = 'ran'">`;
    document.body.insertAdjacentHTML('beforeend', markup);
    fetch(origin).catch(() => undefined);
    return directives;
  }, stranger.origin);

  await expect
    .poll(() => refused.evaluate(directives => [...directives].sort()))
    .toEqual(['connect-src', 'img-src', 'script-src-attr', 'style-src-elem']);
  stranger.close();
  expect(stranger.asked).toEqual([]);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});

import type { Page } from '@playwright/test';

import {
  button,
  expect,
  field,
  openTab,
  screenshot,
  test,
  type Person,
  type School,
} from './support/fixtures';
import { postPhoto } from '../server/tests/support/posts';

const picture = (page: Page, name = 'Live picture') => page.getByLabel(name);

/** Remembers each camera and microphone that the page opens. Returns how many are open. */
const watchDevices = async (page: Page) => {
  const tracks = await page.evaluateHandle(() => {
    const opened: MediaStreamTrack[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async wanted => {
      const stream = await open(wanted);
      opened.push(...stream.getTracks());
      return stream;
    };
    return opened;
  });
  return () => tracks.evaluate(all => all.filter(track => track.readyState === 'live').length);
};

/** Resolves once the player has decoded thirty different frames and a sound that can be heard. */
const seeAndHear = (page: Page) =>
  picture(page).evaluate(async (video: HTMLVideoElement) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 48 });
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 32768 });
    const stream = (video as unknown as HTMLCanvasElement).captureStream();
    context.createMediaStreamSource(stream).connect(analyser);
    const levels = new Float32Array(analyser.fftSize);
    const frames = new Set<string>();
    for (let peak = 0; frames.size < 30 || peak < 0.05;) {
      await new Promise(resolve => video.requestVideoFrameCallback(resolve));
      canvas.getContext('2d')?.drawImage(video, 0, 0, 64, 48);
      frames.add(canvas.toDataURL());
      analyser.getFloatTimeDomainData(levels);
      peak = Math.max(peak, ...levels);
    }
    return { muted: video.muted };
  });

const valueOf = (page: Page, name: string, key: 'currentTime' | 'duration') =>
  picture(page, name).evaluate((video: HTMLVideoElement, key) => video[key], key);

/** A pupil and their teacher have the Feed open, and the pupil taps Go Live. */
const tapGoLive = async (
  school: School,
  phone: (person: Person, options: { path: string }) => Promise<Page>
) => {
  const { teacher, pupil, course } = await school.outing();
  await postPhoto(pupil, course.id);
  const path = `courses/${course.id}/feed`;
  const [host, viewer] = await Promise.all([phone(pupil, { path }), phone(teacher, { path })]);
  const openDevices = await watchDevices(host);
  await button(host, 'Go Live').click();
  return { host, viewer, openDevices };
};

test('Acceptance 12: a pupil goes live, members see and hear it, and Stop ends it', async ({
  school,
  phone,
}) => {
  const { host, viewer, openDevices } = await tapGoLive(school, phone);
  await expect(host.getByText('LIVE', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(host.getByTestId('help-button')).toBeVisible();
  await expect(viewer.getByTestId('notice-banner')).toContainText('is live');
  await expect(viewer.getByTestId('live-item')).toContainText('LIVE');
  const topOf = async (id: string) => (await viewer.getByTestId(id).boundingBox())!.y;
  expect(await topOf('live-item')).toBeLessThan(await topOf('post'));
  await screenshot(viewer, 'feed-live');

  await viewer.getByTestId('live-item').click();
  await expect.poll(() => valueOf(viewer, 'Live picture', 'currentTime')).toBeGreaterThan(0);
  expect(await seeAndHear(viewer)).toEqual({ muted: false });
  await expect(host.getByLabel('1 viewer')).toBeVisible();

  await button(viewer, 'Like, 0 likes').click();
  await field(viewer, 'Add a comment').fill('We can see the old gate!');
  await button(viewer, 'Send comment').click();
  await expect(host.getByText('We can see the old gate!')).toBeVisible();
  await button(host, 'Flip camera').click();
  await seeAndHear(viewer);
  await screenshot(host, 'host');
  await screenshot(viewer, 'watch');
  await button(viewer, 'Full screen').click();
  await expect.poll(async () => (await picture(viewer).boundingBox())?.height).toBeGreaterThan(750);
  await button(viewer, 'Leave full screen').click();

  expect(await openDevices()).toBe(2);
  await button(host, 'Stop').click();
  await expect(host.getByText(/The replay .* is on the Feed/)).toBeVisible();
  expect(await openDevices()).toBe(0);
  await expect(viewer.getByText('This stream has ended')).toBeVisible();
  await screenshot(host, 'host-ended');
  await screenshot(viewer, 'watch-ended');

  await button(viewer, 'Back').click();
  await expect(viewer.getByTestId('live-item')).toHaveCount(0);
  await screenshot(viewer, 'feed-ended');
  await expect(viewer.getByTestId('post').filter({ hasText: 'Live ended' })).toBeVisible();
  await button(viewer, 'Open replay by Mei Chen').click();
  await expect.poll(() => valueOf(viewer, 'Replay picture', 'duration')).toBeGreaterThan(3);
  await viewer.getByLabel('Position in the replay').click();
  const middle = (await valueOf(viewer, 'Replay picture', 'duration')) / 2;
  await expect
    .poll(() => valueOf(viewer, 'Replay picture', 'currentTime'))
    .toBeGreaterThan(middle - 1);
  await button(viewer, 'Play').click();
  await expect
    .poll(() => valueOf(viewer, 'Replay picture', 'currentTime'))
    .toBeGreaterThan(middle + 1);
  await screenshot(viewer, 'replay');
});

test("a stream survives the host's outage and a restart, until pupils' streaming is switched off", async ({
  school,
  phone,
}) => {
  const { host, viewer, openDevices } = await tapGoLive(school, phone);
  await viewer.getByTestId('live-item').click();
  await expect.poll(() => valueOf(viewer, 'Live picture', 'currentTime')).toBeGreaterThan(0);

  await host.context().setOffline(true);
  await expect(host.getByLabel('Connection: Reconnecting')).toBeVisible();
  await expect(viewer.getByText(/^Reconnecting/)).toBeVisible();
  await screenshot(host, 'host-offline');
  await host.context().setOffline(false);
  await seeAndHear(viewer);

  await school.stop();
  await expect(viewer.getByText(/^Reconnecting/)).toBeVisible();
  await school.start();
  await expect(viewer.getByText(/^Reconnecting/)).toBeHidden();
  await seeAndHear(viewer);

  await button(viewer, 'Back').click();
  await openTab(viewer, 'Members');
  await viewer.getByRole('switch', { name: 'Pupils can go live' }).click();
  await expect(host.getByText(/A teacher stopped it/)).toBeVisible();
  expect(await openDevices()).toBe(0);
  await openTab(viewer, 'Feed');
  await expect(viewer.getByTestId('post').filter({ hasText: 'Hidden' })).toBeVisible();
  await button(host, 'Go Live again').click();
  await expect(host.getByText('Live unavailable, try recording instead')).toBeVisible();
  await screenshot(host, 'host-unavailable');
});

test('a browser that denies the microphone is told so', async ({ school, phone }) => {
  const { pupils, course } = await school.outing({ pupils: 1 });
  const host = await phone(pupils[0], { path: `go-live/${course.id}`, permissions: ['camera'] });
  await button(host, 'Go Live').click();
  await expect(host.getByText('Microphone access is off')).toBeVisible();
  await screenshot(host, 'host-denied');
});

import { describeOwnHelp } from '@/services/help/status';
import { MINUTE, toIso } from '@outdoor/contract/time';

const open = { status: 'open', waitingSince: toIso(0), reachedAt: null, responderCount: 1 };
const acknowledged = { ...open, status: 'acknowledged', ackByName: 'Ms Okafor' };

test.each([
  [{ unsent: { failed: false } }, 0, /^Sending/],
  [{ unsent: { failed: true } }, 0, /^Help not sent yet\. Find an adult/],
  [{ unsent: { failed: true, refusal: 'No access' } }, 0, /not sent.*Find an adult.*No access/],
  [{ unsent: { failed: true }, request: acknowledged }, 0, /^Help not sent yet/],
  [{ request: open }, MINUTE, /^Help sent, the teacher is coming\. Waiting for an answer/],
  [{ request: { ...open, reachedAt: toIso(1) } }, MINUTE, /reached a teacher’s phone/],
  [{ request: open }, 2 * MINUTE, /Nobody has answered yet\. Find an adult/],
  [{ request: acknowledged }, 9 * MINUTE, /Ms Okafor has answered/],
])('%j after %d ms reads %s', (help, now, words) => {
  const { title, detail } = describeOwnHelp({ cancelling: false, ...help }, now);
  expect(`${title}. ${detail}`).toMatch(words);
});

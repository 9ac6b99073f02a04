import { trackingEvents } from '@outdoor/contract/tracking';

import type { Progress } from './next-position';
import { contactView, positionView } from './views';
import type { Roster } from '../access/rosters';
import { idsOf, peopleIn, seesPosition } from '../access/visibility';
import type { Core } from '../core';
import type { Topic } from '../infra/cluster/cluster';
import { groupBy } from '../infra/group-by';

type Change = Pick<Progress, 'position' | 'moved'>;

/** A commit of this many check-ins means that the server is busy. */
const BUSY_BATCH = 8;
/** Little beside the 30 seconds between two fixes of a phone. Help is never held. */
const HOLD_MS = 200;

/** A roster is replaced, never changed, so what follows from it holds as long as it does. */
const audiences = new WeakMap<Roster, Map<string, string[]>>();

const audienceOf = (roster: Roster, userId: string): string[] => {
  const known = audiences.get(roster)?.get(userId);
  if (known) return known;
  const subject = roster.people.get(userId);
  const viewers = subject ? idsOf(peopleIn(roster, viewer => seesPosition(viewer, subject))) : [];
  audiences.set(roster, (audiences.get(roster) ?? new Map()).set(userId, viewers));
  return viewers;
};

/**
 * Sends stored positions to the screens that may see them. A busy server gathers them for a moment,
 * so that each socket takes many in one write. Who may see one is judged as it leaves, on each node.
 */
export class Markers {
  private readonly otherNodes: Topic<Change[]>;
  private held: Change[] = [];
  private timer?: NodeJS.Timeout;

  constructor(private readonly core: Core) {
    this.otherNodes = core.cluster.topic('markers', changes => this.show(changes));
  }

  async publish(changes: Change[]): Promise<void> {
    for (const { position, moved } of changes) this.held.push({ position, moved });
    if (this.timer) return;
    if (changes.length < BUSY_BATCH) await this.release();
    else this.timer = setTimeout(() => void this.release(), HOLD_MS);
  }

  private async release(): Promise<void> {
    const changes = this.held;
    this.held = [];
    this.timer = undefined;
    this.otherNodes.tell(changes);
    await this.show(changes).catch((error: unknown) =>
      this.core.app.log.warn({ err: error }, 'Markers wait for the next fix')
    );
  }

  private async show(changes: Change[]): Promise<void> {
    const { realtime, rosters } = this.core;
    for (const [courseId, ofCourse] of groupBy(changes, ({ position }) => position.courseId)) {
      const roster = await rosters.get(courseId);
      if (!roster || roster.course.status === 'ended') continue;
      for (const { position, moved } of ofCourse) {
        const viewers = audienceOf(roster, position.userId);
        const marker = moved ? positionView(position) : undefined;
        if (marker) realtime.showOnScreens(trackingEvents.fix, viewers, marker);
        else realtime.showOnScreens(trackingEvents.contact, viewers, contactView(position));
      }
    }
  }
}

import { randomInt } from 'node:crypto';

import { trackingEvents } from '@outdoor/contract/tracking';

import type { Progress } from './next-position';
import { contactView, positionView } from './views';
import type { Roster } from '../access/rosters';
import { idsOf, peopleIn, seesPosition } from '../access/visibility';
import type { Core } from '../core';
import type { Topic } from '../infra/cluster/cluster';

type Change = Pick<Progress, 'position' | 'moved'>;

interface Gathered {
  courseId: string;
  changes: Change[];
}

/** A commit of this many check-ins means that the server is busy. */
const BUSY_BATCH = 8;
/** Little beside the 30 seconds between two fixes of a phone. Help is never held. */
const HOLD_MS = [150, 300] as const;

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
  private readonly otherNodes: Topic<Gathered>;
  private readonly held = new Map<string, Change[]>();

  constructor(private readonly core: Core) {
    this.otherNodes = core.cluster.topic('markers', gathered => this.show(gathered));
  }

  async publish(changes: Change[]): Promise<void> {
    const begun: string[] = [];
    for (const { position, moved } of changes) {
      const others = this.held.get(position.courseId);
      if (others) others.push({ position, moved });
      else {
        this.held.set(position.courseId, [{ position, moved }]);
        begun.push(position.courseId);
      }
    }
    if (changes.length < BUSY_BATCH) await Promise.all(begun.map(id => this.release(id)));
    // Each course at a time of its own: all together would hold up a help request.
    else for (const id of begun) setTimeout(() => void this.release(id), randomInt(...HOLD_MS));
  }

  private async release(courseId: string): Promise<void> {
    const gathered = { courseId, changes: this.held.get(courseId) ?? [] };
    this.held.delete(courseId);
    this.otherNodes.tell(gathered);
    await this.show(gathered).catch((error: unknown) =>
      this.core.app.log.warn({ err: error }, 'Markers wait for the next fix')
    );
  }

  private async show({ courseId, changes }: Gathered): Promise<void> {
    const { realtime, rosters } = this.core;
    const roster = await rosters.get(courseId);
    if (!roster || roster.course.status === 'ended') return;
    for (const { position, moved } of changes) {
      const viewers = audienceOf(roster, position.userId);
      const marker = moved ? positionView(position) : undefined;
      if (marker) realtime.showOnScreens(trackingEvents.fix, viewers, marker);
      else realtime.showOnScreens(trackingEvents.contact, viewers, contactView(position));
    }
  }
}

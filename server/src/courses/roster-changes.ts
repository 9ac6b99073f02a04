import { isDeepStrictEqual } from 'node:util';

import { courseEvents } from '@outdoor/contract/courses';
import { memberEvents } from '@outdoor/contract/members';

import { courseView } from './views';
import { courseIdsOf } from '../access/access';
import { loadRoster, type Person, type Roster, type Rosters } from '../access/rosters';
import { idsOf, peopleIn, seesMember } from '../access/visibility';
import type { AvatarUrlOf } from '../accounts/views';
import { lock } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import { noAccess } from '../infra/errors';
import { Hook } from '../infra/hook';
import type { Realtime } from '../infra/realtime';
import { memberView } from '../members/views';

interface Needs {
  db: Db;
  rosters: Rosters;
  realtime: Realtime;
  avatarUrlOf: AvatarUrlOf;
}

type Write<Result, Given> = (trx: Db, given: Given) => Promise<Result>;

/** Held while a course, or what hangs on it, is read and then changed. */
export const courseLock = (courseId: string): string => `course ${courseId}`;

/** Held while a user's courses must stay the same. It is always taken before any course's. */
export const userLock = (userId: string): string => `user ${userId}`;

/**
 * Every write that touches a roster goes through here, as a transaction that has the course to
 * itself. The cached roster is dropped on every node before the write is confirmed, and the
 * difference is published to those who may see it.
 */
export class RosterChanges {
  /**
   * Runs once, on the node that wrote. A roster is undefined before its course is created and
   * after it is deleted.
   */
  readonly changed = new Hook<[before: Roster | undefined, after: Roster | undefined]>();

  constructor(private readonly needs: Needs) {}

  /** Does nothing when the course exists already. */
  forNewCourse(courseId: string, write: (trx: Db) => Promise<void>): Promise<void> {
    return this.change([], [courseId], async (trx, [existing]) => {
      if (!existing) await write(trx);
    });
  }

  /** `write` is given the roster as it is now. Name the `newcomerIds` whom it may add. */
  forCourse<Result>(
    courseId: string,
    write: Write<Result, Roster>,
    ...newcomerIds: string[]
  ): Promise<Result> {
    return this.change(newcomerIds, [courseId], (trx, [roster]) => {
      if (!roster) throw noAccess();
      return write(trx, roster);
    });
  }

  /** For a write that shows in every course of these users. */
  forUsers<Result>(userIds: string[], write: (trx: Db) => Promise<Result>): Promise<Result> {
    return this.change(userIds, undefined, trx => write(trx));
  }

  private async change<Result>(
    userIds: string[],
    courseIds: string[] | undefined,
    write: Write<Result, (Roster | undefined)[]>
  ): Promise<Result> {
    const { db, rosters } = this.needs;
    let written: string[] = [];
    const { result, befores, afters } = await db
      .transaction()
      .execute(async trx => {
        await lock(trx, userIds.map(userLock));
        const ids = courseIds ?? (await courseIdsOf(trx, userIds));
        await lock(trx, ids.map(courseLock));
        const load = () => Promise.all(ids.map(id => loadRoster(trx, id)));
        const found = await load();
        const change = { befores: found, result: await write(trx, found), afters: await load() };
        written = ids;
        return change;
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have been stored all the same.
        void rosters.drop(written);
        throw error;
      });

    const dropped = rosters.drop(written);
    const pairs = befores.map((before, index) => [before, afters[index]] as const);
    for (const [before, after] of pairs) {
      if (before) this.publishDepartures(before, after);
      if (after) this.publishCourse(before, after);
      if (before && after) this.publishMembers(before, after);
    }
    await dropped;
    for (const [before, after] of pairs) await this.changed.run(before, after);
    return result;
  }

  private publishDepartures(before: Roster, after: Roster | undefined): void {
    const { realtime } = this.needs;
    const courseId = before.course.id;
    const stays = (person: Person): boolean => after?.people.has(person.userId) ?? false;
    const departed = peopleIn(before, person => !stays(person));

    realtime.publish(courseEvents.gone, idsOf(departed), { courseId });
    for (const member of departed) {
      const viewers = peopleIn(before, viewer => stays(viewer) && seesMember(viewer, member));
      realtime.publish(memberEvents.removed, idsOf(viewers), { courseId, userId: member.userId });
    }
  }

  private publishCourse(before: Roster | undefined, roster: Roster): void {
    for (const viewer of roster.people.values()) {
      const formerly = before?.people.get(viewer.userId);
      const old = before && formerly && courseView({ roster: before, viewer: formerly });
      const course = courseView({ roster, viewer });
      if (isDeepStrictEqual(old, course)) continue;
      const event = old && old.status !== course.status ? courseEvents.status : courseEvents.update;
      this.needs.realtime.publish(event, [viewer.userId], { ...course, courseId: course.id });
    }
  }

  private publishMembers(before: Roster, roster: Roster): void {
    const { realtime, avatarUrlOf } = this.needs;
    const hasChanged = (member: Person): boolean =>
      !isDeepStrictEqual(before.people.get(member.userId), member);

    for (const member of peopleIn(roster, hasChanged)) {
      realtime.publishEach(
        memberEvents.update,
        // Whoever has just arrived gets the course, and reads its members then.
        peopleIn(roster, viewer => before.people.has(viewer.userId) && seesMember(viewer, member)),
        viewer => memberView({ roster, viewer }, member, avatarUrlOf)
      );
    }
  }
}

export const justEnded = (before: Roster | undefined, after: Roster | undefined): after is Roster =>
  before?.course.status === 'active' && after?.course.status === 'ended';

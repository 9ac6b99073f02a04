import { isDeepStrictEqual } from 'node:util';

import { courseEvents } from '@outdoor/contract/courses';
import { memberEvents } from '@outdoor/contract/members';

import { courseView } from './views';
import { courseIdsOf } from '../access/access';
import { loadRoster, type Person, type Roster, type Rosters } from '../access/rosters';
import {
  idsOf,
  isTeacher,
  isTracked,
  looksAfter,
  peopleIn,
  seesMember,
} from '../access/visibility';
import type { AvatarUrlOf } from '../accounts/views';
import { lock } from '../infra/database/locks';
import type { Db } from '../infra/database/tables';
import { noAccess } from '../infra/errors';
import { groupBy } from '../infra/group-by';
import { Hook } from '../infra/hook';
import type { Realtime } from '../infra/realtime';
import { memberView } from '../members/views';

interface Needs {
  db: Db;
  rosters: Rosters;
  realtime: Realtime;
  avatarUrlOf: AvatarUrlOf;
}

export interface RosterChange {
  trx: Db;
  before: Roster;
  after: Roster;
  /** Runs `task` once the change is stored and no node uses the old roster. A crash can lose it. */
  afterwards: (task: () => unknown) => void;
}

type Write<Result, Given> = (trx: Db, given: Given) => Promise<Result>;

/** Held while a course, or what hangs on it, is read and then changed. */
export const courseLock = (courseId: string): string => `course ${courseId}`;

/** Held while a user's courses must stay the same. It is always taken before any course's. */
export const userLock = (userId: string): string => `user ${userId}`;

/** Many times quicker than `isDeepStrictEqual`, and `loadRoster` keeps the fields in one order. */
const differ = (a?: object, b?: object): boolean => JSON.stringify(a) !== JSON.stringify(b);

const outwardly = (person: Person): object => ({ ...person, attendance: isTracked(person) });

/**
 * Every write that touches a roster goes through here, as a transaction that has the course to
 * itself. The cached roster is dropped on every node before the write is confirmed, and the
 * difference is published to those who may see it.
 */
export class RosterChanges {
  /** Runs in the writing transaction, unless that creates or deletes the course. */
  readonly changing = new Hook<[change: RosterChange]>();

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

  /** For a write that shows in every course of these users. Past courses hear nothing of it. */
  async forUsers<Result>(userIds: string[], write: (trx: Db) => Promise<Result>): Promise<Result> {
    // A parent's courses are their children's, so no child may join one meanwhile.
    const links = await this.needs.db
      .selectFrom('parentLinks')
      .select('childId')
      .where('parentId', 'in', userIds)
      .where('confirmedAt', 'is not', null)
      .execute();
    const family = [...userIds, ...links.map(({ childId }) => childId)];
    return this.change(family, undefined, trx => write(trx));
  }

  private async change<Result>(
    userIds: string[],
    courseIds: string[] | undefined,
    write: Write<Result, (Roster | undefined)[]>
  ): Promise<Result> {
    const { db, rosters } = this.needs;
    let written: string[] = [];
    const stored = new Hook<[]>();
    const { result, pairs } = await db
      .transaction()
      .execute(async trx => {
        await lock(trx, userIds.map(userLock));
        const { current: ids, past } = courseIds
          ? { current: courseIds, past: [] }
          : await courseIdsOf(trx, userIds);
        await lock(trx, ids.map(courseLock));
        const load = () => Promise.all(ids.map(id => loadRoster(trx, id)));
        const befores = await load();
        const result = await write(trx, befores);
        const pairs = (await load()).map((after, index) => ({ before: befores[index], after }));
        for (const { before, after } of pairs) {
          if (!before || !after) continue;
          await this.changing.run({ trx, before, after, afterwards: task => stored.add(task) });
        }
        written = [...ids, ...past];
        return { result, pairs };
      })
      .catch((error: unknown) => {
        // A commit whose answer was lost may have been stored all the same.
        void rosters.drop(written);
        throw error;
      });

    const dropped = rosters.drop(written);
    for (const { before, after } of pairs) {
      if (before) this.publishDepartures(before, after);
      if (after) this.publishCourse(before, after);
      if (before && after) this.publishMembers(before, after);
    }
    await dropped;
    await stored.run();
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
    const { course, groups, people } = roster;
    const isSame = isDeepStrictEqual([before?.course, before?.groups], [course, groups]);
    const hasChanged = (userId: string): boolean =>
      differ(before?.people.get(userId), people.get(userId));
    const concerned = peopleIn(
      roster,
      ({ userId, childIds }) => !isSame || hasChanged(userId) || childIds.some(hasChanged)
    );
    // Viewers with the same place in the course, before and now, are sent the same.
    const placeOf = (person?: Person): unknown =>
      person && [person.role, person.groupId, person.childIds];
    const alike = groupBy(concerned, viewer =>
      JSON.stringify([placeOf(before?.people.get(viewer.userId)), placeOf(viewer)])
    );

    for (const viewers of alike.values()) {
      const viewer = viewers[0]!;
      const formerly = before?.people.get(viewer.userId);
      const old = before && formerly && courseView({ roster: before, viewer: formerly });
      const view = courseView({ roster, viewer });
      if (isDeepStrictEqual(old, view)) continue;
      const event = old && old.status !== view.status ? courseEvents.status : courseEvents.update;
      this.needs.realtime.publish(event, idsOf(viewers), { ...view, courseId: view.id });
    }
  }

  private publishMembers(before: Roster, roster: Roster): void {
    const { realtime, avatarUrlOf } = this.needs;
    // Whoever has just arrived gets the course, and reads its members then.
    const present = peopleIn(roster, viewer => before.people.has(viewer.userId));
    const teachers = present.filter(isTeacher);
    const ties = present
      .filter(viewer => !isTeacher(viewer))
      .flatMap(viewer => [viewer.userId, ...viewer.childIds].map(userId => ({ userId, viewer })));
    const families = groupBy(ties, ({ userId }) => userId);

    for (const member of roster.people.values()) {
      const formerly = before.people.get(member.userId);
      if (!differ(formerly, member)) continue;
      const viewOf = (viewer: Person) => memberView({ roster, viewer }, member, avatarUrlOf);
      const family = families.get(member.userId)?.map(({ viewer }) => viewer) ?? [];
      realtime.publishEach(memberEvents.update, [...teachers, ...family], viewOf);

      // A roll call changes every pupil, in a way that the others cannot see.
      if (formerly && !differ(outwardly(formerly), outwardly(member))) continue;
      const others = present.filter(
        viewer => !looksAfter(viewer, member.userId) && seesMember(viewer, member)
      );
      // Only a picture's address is signed for each viewer.
      if (member.avatarId) realtime.publishEach(memberEvents.update, others, viewOf);
      else if (others[0]) realtime.publish(memberEvents.update, idsOf(others), viewOf(others[0]));
    }
  }
}

export const justEnded = ({ before, after }: RosterChange): boolean =>
  before.course.status === 'active' && after.course.status === 'ended';

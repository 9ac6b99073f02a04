import { isDeepStrictEqual } from 'node:util';

import { courseEvents } from '@outdoor/contract/courses';
import { memberEvents } from '@outdoor/contract/members';

import { courseView } from './views';
import type { Access } from '../access/access';
import type { Person, Roster, Rosters } from '../access/rosters';
import { idsOf, peopleIn, seesMember } from '../access/visibility';
import type { AvatarUrlOf } from '../accounts/views';
import { Hook } from '../infra/hook';
import type { Realtime } from '../infra/realtime';
import { memberView } from '../members/views';

interface Needs {
  access: Access;
  rosters: Rosters;
  realtime: Realtime;
  avatarUrlOf: AvatarUrlOf;
}

/**
 * Every write that touches a roster goes through here. The cached roster is dropped before the
 * write is confirmed, and the difference is published to those who may see it.
 */
export class RosterChanges {
  /** A roster is undefined before its course is created and after it is deleted. */
  readonly changed = new Hook<[before: Roster | undefined, after: Roster | undefined]>();

  constructor(private readonly needs: Needs) {}

  forCourse<Result>(courseId: string, write: () => Promise<Result>): Promise<Result> {
    return this.forCourses([courseId], write);
  }

  async forUser<Result>(userId: string, write: () => Promise<Result>): Promise<Result> {
    return this.forCourses(await this.needs.access.courseIdsOf(userId), write);
  }

  private async forCourses<Result>(ids: string[], write: () => Promise<Result>): Promise<Result> {
    const { rosters } = this.needs;
    const befores = await Promise.all(ids.map(id => rosters.get(id)));
    const result = await write().finally(() => ids.forEach(id => rosters.drop(id)));

    for (const [index, courseId] of ids.entries()) {
      const [before, after] = [befores[index], await rosters.get(courseId)];
      if (before) this.publishDepartures(before, after);
      if (after) this.publishCourse(before, after);
      if (before && after) this.publishMembers(before, after);
      await this.changed.run(before, after);
    }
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

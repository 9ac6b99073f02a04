import { randomUUID } from 'node:crypto';

import type { Course, CourseChange, GroupInput, NewCourse } from '@outdoor/contract/courses';
import { roundCoordinate } from '@outdoor/contract/geo';

import { requireTeacher } from '../access/access';
import type { Core } from '../core';
import { newJoinCode, replaceGroups, updateCourse } from './queries';
import { defaultSchedule, reschedule } from './schedule';
import { autoEndOf, courseView } from './views';
import type { Actor } from '../infra/actor';
import { flag } from '../infra/database/columns';
import type { CourseRow } from '../infra/database/tables/core';
import { conflict, invalid } from '../infra/errors';
import { insertMember } from '../members/queries';

const columnsOf = ({ meetingPoint, ...change }: CourseChange): Partial<CourseRow> => ({
  title: change.title,
  description: change.description,
  activityType: change.activityType,
  joiningOpen: flag(change.joiningOpen),
  contactPhone: change.contactPhone === '' ? null : change.contactPhone,
  boundaryRadiusM: change.boundaryRadiusM,
  meetingLat: meetingPoint && roundCoordinate(meetingPoint.lat),
  meetingLng: meetingPoint && roundCoordinate(meetingPoint.lng),
  meetingLabel: meetingPoint && meetingPoint.label,
});

const requireDistinctNames = (groups: GroupInput[] = []): void => {
  const names = groups.map(group => group.name.toLowerCase());
  const repeat = names.findIndex((name, index) => names.indexOf(name) < index);
  if (repeat >= 0) throw invalid(`groups.${repeat}.name`, 'Another group has this name.');
};

export class CourseService {
  constructor(private readonly core: Core) {}

  async get(actor: Actor, courseId: string): Promise<Course> {
    return courseView(await this.core.access.require(actor, courseId, 'view'));
  }

  async create(actor: Actor, { id = randomUUID(), ...details }: NewCourse): Promise<Course> {
    const { clock, rosterChanges, rosters } = this.core;
    requireTeacher(actor);
    if (await rosters.get(id)) return this.get(actor, id);
    requireDistinctNames(details.groups);
    const createdAt = clock.now();
    const schedule = reschedule(defaultSchedule(createdAt), details);

    await rosterChanges.forNewCourse(id, async trx => {
      await trx
        .insertInto('courses')
        .values({
          ...columnsOf(details),
          ...schedule,
          id,
          ownerId: actor.userId,
          title: details.title,
          description: details.description ?? '',
          activityType: details.activityType ?? 'free',
          joiningOpen: flag(details.joiningOpen) ?? 1,
          status: 'draft',
          joinCode: await newJoinCode(trx),
          createdAt,
        })
        .execute();
      await insertMember(trx, { courseId: id, userId: actor.userId, joinedAt: createdAt });
      await replaceGroups(trx, id, [], details.groups ?? []);
    });
    return this.get(actor, id);
  }

  async update(actor: Actor, id: string, change: CourseChange): Promise<Course> {
    const { access, clock, rosterChanges } = this.core;
    await access.require(actor, id, 'teach');
    requireDistinctNames(change.groups);

    await rosterChanges.forCourse(id, async (trx, { course, groups }) => {
      const schedule = reschedule(course, change);
      if (course.status === 'active' && autoEndOf(schedule) <= clock.now()) {
        throw invalid(
          'endAt',
          'This time would end the running outing at once. Choose a later one.'
        );
      }
      await updateCourse(trx, id, { ...columnsOf(change), ...schedule });
      if (change.groups) await replaceGroups(trx, id, groups, change.groups);
    });
    return this.get(actor, id);
  }

  async replaceJoinCode(actor: Actor, id: string): Promise<Course> {
    const { access, db, rosterChanges } = this.core;
    await access.require(actor, id, 'teach');
    const joinCode = await newJoinCode(db);
    await rosterChanges.forCourse(id, trx => updateCourse(trx, id, { joinCode }));
    return this.get(actor, id);
  }

  async handOver(actor: Actor, id: string, ownerId: string): Promise<Course> {
    const { access, rosterChanges } = this.core;
    await access.require(actor, id, 'own');
    await rosterChanges.forCourse(id, (trx, roster) => {
      if (roster.people.get(ownerId)?.role !== 'teacher') {
        throw invalid('userId', 'Only a teacher of this course can own it.');
      }
      return updateCourse(trx, id, { ownerId });
    });
    return this.get(actor, id);
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const { access, hooks, rosterChanges } = this.core;
    await access.require(actor, id, 'own');
    await rosterChanges.forCourse(id, async (trx, { course }) => {
      if (course.status === 'active') {
        throw conflict('outing_active', 'End the outing before deleting its course.');
      }
      await hooks.deletingCourse.run(trx, id);
      await trx.deleteFrom('courses').where('id', '=', id).execute();
    });
    await hooks.deleted.run();
  }
}

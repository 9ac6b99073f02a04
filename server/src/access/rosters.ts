import { LRUCache } from 'lru-cache';

import type { Role } from '@outdoor/contract/accounts';
import type { Attendance } from '@outdoor/contract/members';

import type { Cluster, Topic } from '../infra/cluster/cluster';
import type { Db } from '../infra/database/tables';
import type { CourseRow, GroupRow } from '../infra/database/tables/core';

/** Someone with access to a course: a member, or a confirmed parent of one. */
export interface Person {
  userId: string;
  role: Role;
  login: string;
  displayName: string;
  avatarId: string | null;
  linkCode: string | null;
  groupId: string | null;
  attendance: Attendance | null;
  joinedAt: number;
  /** A parent's children in this course. */
  childIds: string[];
}

/** A course and everyone in it, as of its last change. Never modified in place. */
export interface Roster {
  course: CourseRow;
  groups: GroupRow[];
  people: Map<string, Person>;
}

const USER_COLUMNS = [
  'users.id as userId',
  'users.role',
  'users.login',
  'users.displayName',
  'users.avatarId',
  'users.linkCode',
] as const;

export const loadRoster = async (db: Db, courseId: string): Promise<Roster | undefined> => {
  const [course, groups, members, links] = await Promise.all([
    db.selectFrom('courses').selectAll().where('id', '=', courseId).executeTakeFirst(),
    db
      .selectFrom('groups')
      .selectAll()
      .where('courseId', '=', courseId)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select([...USER_COLUMNS, 'groupId', 'attendance', 'joinedAt'])
      .where('courseId', '=', courseId)
      .orderBy('joinedAt')
      .execute(),
    db
      .selectFrom('memberships')
      .innerJoin('parentLinks', 'parentLinks.childId', 'memberships.userId')
      .innerJoin('users', 'users.id', 'parentLinks.parentId')
      .select([...USER_COLUMNS, 'childId', 'parentLinks.createdAt as joinedAt'])
      .where('courseId', '=', courseId)
      .where('confirmedAt', 'is not', null)
      .orderBy('parentLinks.createdAt')
      .execute(),
  ]);
  if (!course) return undefined;

  const people = new Map<string, Person>();
  for (const member of members) people.set(member.userId, { ...member, childIds: [] });
  for (const { childId, ...parent } of links) {
    const childIds = [...(people.get(parent.userId)?.childIds ?? []), childId];
    people.set(parent.userId, { ...parent, groupId: null, attendance: null, childIds });
  }
  return { course, groups, people };
};

export interface RosterSource {
  get(courseId: string): Promise<Roster | undefined>;
}

interface Entry {
  loading: Promise<Roster | undefined>;
  loaded?: Roster;
}

/** Rosters are read for every fix and event, so they are cached until any node drops them. */
export class Rosters implements RosterSource {
  private readonly cache = new LRUCache<string, Entry>({ max: 2000 });
  private readonly otherNodes: Topic<string[]>;

  constructor(
    private readonly db: Db,
    private readonly cluster: Cluster
  ) {
    this.otherNodes = cluster.topic('rosters changed', courseIds => this.forget(courseIds));
    cluster.missed.add(() => this.cache.clear());
  }

  get(courseId: string): Promise<Roster | undefined> {
    if (!this.cluster.inTouch) return loadRoster(this.db, courseId);
    const cached = this.cache.get(courseId);
    if (cached) return cached.loading;

    const entry: Entry = { loading: loadRoster(this.db, courseId) };
    this.cache.set(courseId, entry);
    // Unknown ids must not push real courses out, and a failed read must be tried again.
    const forget = (): void => this.forget([courseId]);
    entry.loading.then(roster => (roster ? (entry.loaded = roster) : forget()), forget);
    return entry.loading;
  }

  /** Reads what is not at hand from `db`, rather than wait for a read that may be in a queue. */
  through(db: Db): RosterSource {
    return {
      get: async courseId =>
        (this.cluster.inTouch && this.cache.get(courseId)?.loaded) || loadRoster(db, courseId),
    };
  }

  /** Resolves once no node will use its copy of these again. */
  async drop(courseIds: string[]): Promise<void> {
    this.forget(courseIds);
    if (courseIds.length > 0) await this.otherNodes.ask(courseIds);
  }

  private forget(courseIds: string[]): void {
    for (const courseId of courseIds) this.cache.delete(courseId);
  }
}

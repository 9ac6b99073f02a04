import type { Db } from '../infra/database/tables';
import type { ParentLinkRow } from '../infra/database/tables/core';

export interface NamedLink extends ParentLinkRow {
  parentName: string;
  parentEmail: string;
  childName: string;
}

const selectLinks = (db: Db) =>
  db
    .selectFrom('parentLinks')
    .innerJoin('users as parent', 'parent.id', 'parentLinks.parentId')
    .innerJoin('users as child', 'child.id', 'parentLinks.childId')
    .selectAll('parentLinks')
    .select([
      'parent.displayName as parentName',
      'parent.login as parentEmail',
      'child.displayName as childName',
    ])
    .orderBy('parentLinks.createdAt');

export const findLink = (db: Db, id: string): Promise<NamedLink | undefined> =>
  selectLinks(db).where('parentLinks.id', '=', id).executeTakeFirst();

export const linksOfParent = (db: Db, parentId: string): Promise<NamedLink[]> =>
  selectLinks(db).where('parentId', '=', parentId).execute();

export const confirmedLinksOfChild = (db: Db, childId: string): Promise<NamedLink[]> =>
  selectLinks(db).where('childId', '=', childId).where('confirmedAt', 'is not', null).execute();

export const linksOfCourse = (db: Db, courseId: string): Promise<NamedLink[]> =>
  selectLinks(db)
    .innerJoin('memberships', 'memberships.userId', 'parentLinks.childId')
    .where('courseId', '=', courseId)
    .execute();

import { call } from '@/services/api/client';
import { newId } from '@/utils/newId';
import {
  coursesApi,
  type Course,
  type CourseChange,
  type NewCourse,
} from '@outdoor/contract/courses';

import { dropCourse, storeCourse } from './cache';

const stored = async (reply: Promise<Course>): Promise<Course> => {
  const course = await reply;
  storeCourse(course);
  return course;
};

export const updateCourse = (id: string, body: CourseChange): Promise<Course> =>
  stored(call(coursesApi.update, { params: { id }, body }));

/** Makes one course however often it is tried, since a failed attempt may have been stored. */
export const courseCreator = (): ((fields: NewCourse) => Promise<Course>) => {
  const id = newId();
  let attempts = 0;
  return async fields => {
    const isRetry = attempts++ > 0;
    const course = await stored(call(coursesApi.create, { body: { ...fields, id } }));
    // A known id gets the first result, without what was edited since.
    return isRetry ? updateCourse(id, fields) : course;
  };
};

export const joinCourse = (code: string): Promise<Course> =>
  stored(call(coursesApi.join, { body: { code } }));

export const startOuting = (id: string): Promise<Course> =>
  stored(call(coursesApi.start, { params: { id } }));

export const endOuting = (id: string): Promise<Course> =>
  stored(call(coursesApi.end, { params: { id } }));

export const extendOuting = ({ id, endAt }: Course): Promise<Course> =>
  stored(call(coursesApi.extend, { params: { id }, query: { from: endAt } }));

export const replaceJoinCode = (id: string): Promise<Course> =>
  stored(call(coursesApi.replaceJoinCode, { params: { id } }));

export const handOverCourse = (id: string, userId: string): Promise<Course> =>
  stored(call(coursesApi.handOver, { params: { id }, body: { userId } }));

export const deleteCourse = async (id: string): Promise<void> => {
  await call(coursesApi.remove, { params: { id } });
  dropCourse(id);
};

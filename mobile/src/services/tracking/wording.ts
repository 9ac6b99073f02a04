import type { OutingStatus } from './outings';

/** Who can see this user's position, as the start of a sentence. */
export const audienceOf = (sharing: OutingStatus[]): string => {
  const inGroup = sharing.some(({ active, course }) => active && course.myGroupId);
  if (sharing.every(({ course }) => course.myRole === 'teacher')) {
    return inGroup ? 'The other teachers and your group' : 'The other teachers';
  }
  return inGroup ? 'Your teachers, your group and your parents' : 'Your teachers and your parents';
};

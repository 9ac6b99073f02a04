import { courseQuery } from '@/hooks/useCourses';
import { queryClient } from '@/services/api/queryClient';
import { onServerEvent } from '@/services/socket/events';
import { currentUser } from '@/store/sessionStore';
import { courseEvents } from '@outdoor/contract/courses';
import { memberEvents } from '@outdoor/contract/members';
import { parentEvents } from '@outdoor/contract/parents';

import { dropCourse, dropMember, refreshFamilies, storeCourse, storeMember } from './cache';

/** Keeps courses, members and parent links current from the socket. */
export const startCourseUpdates = (): void => {
  for (const event of [courseEvents.status, courseEvents.update]) {
    onServerEvent(event, ({ courseId: _courseId, ...course }) => storeCourse(course));
  }
  onServerEvent(courseEvents.gone, ({ courseId }) => dropCourse(courseId));

  onServerEvent(memberEvents.update, member => {
    storeMember(member);
    const course = queryClient.getQueryData(courseQuery(member.courseId).queryKey);
    if (course && member.userId === currentUser()?.id) {
      storeCourse({ ...course, myGroupId: member.groupId });
    }
  });
  onServerEvent(memberEvents.removed, ({ courseId, userId }) => {
    dropMember(courseId, userId);
    void refreshFamilies();
  });
  onServerEvent(parentEvents.changed, () => void refreshFamilies());
};

import { useState } from 'react';

import { QueryState } from '@/components/common/QueryState';
import { PupilStreamingSwitch } from '@/components/live/PupilStreamingSwitch';
import { AddPeople } from '@/components/members/AddPeople';
import { DeleteCourseRow } from '@/components/members/DeleteCourseRow';
import { MemberSheet } from '@/components/members/MemberSheet';
import { PendingLinks } from '@/components/members/PendingLinks';
import { Roster } from '@/components/members/Roster';
import { Column, Columns, Screen } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { useUser } from '@/hooks/useUser';
import type { CourseTabProps } from '@/navigation/types';
import { refreshFamilies } from '@/services/courses/cache';

export const MembersTab = ({ course }: CourseTabProps) => {
  const isOwner = useUser().id === course.ownerId;
  const isTeacher = course.myRole === 'teacher';
  const members = useMembers(course.id);
  const [openId, setOpenId] = useState<string>();
  const open = members.data?.find(({ userId }) => userId === openId);

  return (
    <Screen wide={isTeacher} onRefresh={refreshFamilies}>
      <Columns>
        {isTeacher && (
          <Column side>
            <PendingLinks courseId={course.id} />
            <AddPeople course={course} />
          </Column>
        )}
        <Column>
          <QueryState query={members} inline>
            {list => (
              <Roster
                course={course}
                members={list}
                onOpen={isTeacher ? ({ userId }) => setOpenId(userId) : undefined}
              />
            )}
          </QueryState>
          {isTeacher && <PupilStreamingSwitch courseId={course.id} />}
          {isOwner && <DeleteCourseRow course={course} />}
        </Column>
      </Columns>
      {open && (
        <MemberSheet
          key={open.userId}
          course={course}
          member={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
};

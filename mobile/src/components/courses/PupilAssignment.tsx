import { GroupChoice } from '@/components/members/GroupChoice';
import { Card, Section, Text } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import type { Course } from '@outdoor/contract/courses';

export const PupilAssignment = ({ course }: { course: Course }) => {
  const pupils = useMembers(course.id).data?.filter(({ role }) => role === 'pupil');
  if (!pupils || course.groups.length === 0) return null;
  return (
    <Section title="Pupils in groups">
      <Card className="gap-4">
        <Text variant="small" color="muted">
          {pupils.length > 0
            ? 'A pupil moves as soon as you tap a group.'
            : 'Pupils appear here when they have joined.'}
        </Text>
        {pupils
          .sort((a, b) => a.displayName.localeCompare(b.displayName))
          .map(pupil => (
            <GroupChoice
              key={pupil.userId}
              label={pupil.displayName}
              member={pupil}
              groups={course.groups}
            />
          ))}
      </Card>
    </Section>
  );
};

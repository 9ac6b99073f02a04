import { OneFieldForm } from '@/components/common/OneFieldForm';
import { Card, Text, toast } from '@/components/ui';
import { joinCourse } from '@/services/courses/actions';
import { joinSchema } from '@outdoor/contract/courses';

const join = async (code: string): Promise<void> =>
  toast(`You joined ${(await joinCourse(code)).title}`);

export const JoinCard = () => (
  <Card className="gap-3">
    <Text variant="heading" role="heading">
      Join a course with a code
    </Text>
    <OneFieldForm
      label="Join code"
      kind="code"
      icon="key-outline"
      hint="Your teacher has the 6-character code."
      rule={joinSchema.shape.code}
      action="Join"
      send={join}
    />
  </Card>
);

import { View } from 'react-native';

import { Button, ButtonRow, Card, confirm, Section, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useCourseParentLinks } from '@/hooks/useParentLinks';
import { confirmLink, revokeLink } from '@/services/courses/families';
import type { ParentLink } from '@outdoor/contract/parents';

const PendingLink = ({ link }: { link: ParentLink }) => {
  const { id, parentName, parentEmail, childName } = link;
  const accept = useAction(async () => {
    const agreed = await confirm({
      title: `Is this a parent of ${childName}?`,
      message: `${parentName} (${parentEmail}) will see where ${childName} is during outings. Anyone can type a name, so check with the family if in doubt.`,
      action: 'Yes, confirm',
    });
    if (agreed) await confirmLink(id);
  });
  const refuse = useAction(async () => {
    const agreed = await confirm({
      title: `Refuse ${parentName}?`,
      message: `They see nothing of ${childName}. If a stranger has the link code, also replace it: tap ${childName} in this list.`,
      action: 'Yes, refuse',
      destructive: true,
    });
    if (agreed) await revokeLink(id);
  });
  return (
    <Card className="gap-3">
      <View>
        <Text bold>{parentName}</Text>
        <Text variant="small" color="muted" selectable>
          {parentEmail}
        </Text>
        <Text variant="small">Asks to be linked to {childName}</Text>
      </View>
      <ButtonRow>
        <Button
          title="Confirm"
          label={`Confirm ${parentName}`}
          variant="solid"
          size="small"
          busy={accept.busy}
          onPress={accept.run}
        />
        <Button
          title="Refuse"
          label={`Refuse ${parentName}`}
          variant="dangerOutline"
          size="small"
          busy={refuse.busy}
          onPress={refuse.run}
        />
      </ButtonRow>
    </Card>
  );
};

export const PendingLinks = ({ courseId }: { courseId: string }) => {
  const pending = useCourseParentLinks(courseId).data?.filter(({ status }) => status === 'pending');
  if (!pending?.length) return null;
  return (
    <Section title="Parents waiting">
      {pending.map(link => (
        <PendingLink key={link.id} link={link} />
      ))}
    </Section>
  );
};

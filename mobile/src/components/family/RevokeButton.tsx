import { Button, confirm } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { revokeLink } from '@/services/courses/families';
import type { ParentLink } from '@outdoor/contract/parents';

export const RevokeButton = ({ link }: { link: ParentLink }) => {
  const child = link.childName ?? 'this child';
  const { run, busy } = useAction(async () => {
    const agreed = await confirm({
      title: `Unlink ${link.parentName} from ${child}?`,
      message:
        'Access to the child’s courses and position ends at once. Linking again needs the code and a teacher.',
      action: 'Unlink',
      destructive: true,
    });
    if (agreed) await revokeLink(link.id);
  });
  return (
    <Button
      title="Unlink"
      variant="dangerOutline"
      size="small"
      label={`Unlink ${link.parentName} from ${child}`}
      busy={busy}
      onPress={run}
    />
  );
};

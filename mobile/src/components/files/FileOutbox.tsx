import { UnsentCard } from '@/components/feed/UnsentCard';
import { Section } from '@/components/ui';
import { useFiles } from '@/hooks/useFiles';
import { useQueued } from '@/hooks/useQueued';
import { queuedFiles } from '@/services/feed/files';

/** The files that are on their way. One whose reply was lost is in the list already. */
export const FileOutbox = ({ courseId }: { courseId: string }) => {
  const stored = useFiles(courseId).data;
  const unsent = useQueued(queuedFiles).filter(
    ({ id, payload }) => payload.courseId === courseId && !stored?.some(file => file.id === id)
  );
  if (unsent.length === 0) return null;

  return (
    <Section title="Outbox">
      {unsent.map(item => (
        <UnsentCard
          key={item.id}
          item={item}
          noun="file"
          title={item.payload.name}
          icon="document"
        />
      ))}
    </Section>
  );
};

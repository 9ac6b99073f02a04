import { Button } from '@/components/ui';
import { useAction } from '@/hooks/useAction';

interface MoreButtonProps {
  title: string;
  query: {
    hasNextPage: boolean;
    fetchNextPage: (options: { throwOnError: boolean }) => Promise<unknown>;
  };
}

/** Loads a list's next page while there is one, and says so if that fails. */
export const MoreButton = ({ title, query }: MoreButtonProps) => {
  const { run, busy } = useAction(() => query.fetchNextPage({ throwOnError: true }));
  return query.hasNextPage && <Button title={title} variant="plain" busy={busy} onPress={run} />;
};

import { EmptyState } from '@/components/ui';

export const NoAccess = () => (
  <EmptyState
    icon="lock-closed-outline"
    tone="neutral"
    title="No access"
    message="If you should be able to see this, ask the teacher."
  />
);

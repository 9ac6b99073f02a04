import { PermissionNotice } from '@/components/media/PermissionNotice';
import { Banner } from '@/components/ui';
import type { PickProblem } from '@/hooks/useAvatarPicker';

interface PickProblemNoticeProps {
  problem: PickProblem;
  onUseAlbum?: () => void;
}

export const PickProblemNotice = ({ problem, onUseAlbum }: PickProblemNoticeProps) =>
  problem.status === 'denied' ? (
    <PermissionNotice permission={problem.permission} onUseOther={onUseAlbum} />
  ) : (
    <Banner tone="danger" message={problem.message} />
  );

import { ResourceForm } from '@/components/beacons/ResourceForm';
import { WithResource } from '@/components/beacons/WithResource';
import { NoAccess } from '@/components/common/NoAccess';
import { useUser } from '@/hooks/useUser';
import type { ScreenProps } from '@/navigation/types';

export const BeaconEditorScreen = ({ route }: ScreenProps<'BeaconEditor'>) => {
  const id = route.params?.resourceId;
  if (useUser().role !== 'teacher') return <NoAccess />;
  if (!id) return <ResourceForm />;
  return <WithResource id={id}>{resource => <ResourceForm resource={resource} />}</WithResource>;
};

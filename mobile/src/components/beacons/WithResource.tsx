import type { ReactNode } from 'react';

import { QueryState } from '@/components/common/QueryState';
import { EmptyState } from '@/components/ui';
import { useBeacons } from '@/hooks/useBeacons';
import type { BeaconResource } from '@outdoor/contract/beacons';

interface WithResourceProps {
  id: string;
  children: (resource: BeaconResource) => ReactNode;
}

/** Reads one resource from the list that the phone keeps, so that it opens offline. */
export const WithResource = ({ id, children }: WithResourceProps) => (
  <QueryState query={useBeacons()}>
    {resources => {
      const resource = resources.find(each => each.id === id);
      if (resource) return children(resource);
      return <EmptyState icon="bluetooth" title="This resource has been removed" />;
    }}
  </QueryState>
);

import { formatHeading } from '@/utils/formatHeading';
import type { HelpRequest } from '@outdoor/contract/help';

import { useDevicePosition } from './useDeviceAccess';

/** How far and which way a caller is from this teacher, or why that is not known. */
export const useWayTo = ({ lat, lng }: HelpRequest): string => {
  const here = useDevicePosition();
  if (lat === null || lng === null) return 'Position unknown';
  return here ? formatHeading(here, { lat, lng }) : 'No distance without your own location';
};

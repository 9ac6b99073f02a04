import type { IconName, Tone } from '@/components/ui';
import type { ActivityType, CourseStatus } from '@outdoor/contract/courses';

export const STATUSES = {
  draft: { label: 'Draft', tone: 'brand' },
  active: { label: 'Active', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
} as const satisfies Record<CourseStatus, { label: string; tone: Tone }>;

export const ACTIVITIES = {
  free: { value: 'free', label: 'Free', icon: 'trail-sign-outline' },
  treasure_hunt: { value: 'treasure_hunt', label: 'Treasure hunt', icon: 'compass-outline' },
  team_contest: { value: 'team_contest', label: 'Team contest', icon: 'trophy-outline' },
} as const satisfies Record<ActivityType, { value: ActivityType; label: string; icon: IconName }>;

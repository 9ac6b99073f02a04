import type { IconName } from '@/components/ui';
import type { TaskKind } from '@outdoor/contract/activities';

export const TASK_KINDS = {
  place: { value: 'place', label: 'Reach a place', icon: 'location-outline' },
  question: { value: 'question', label: 'Answer a question', icon: 'help-circle-outline' },
  photo: { value: 'photo', label: 'Post a photo', icon: 'camera-outline' },
} as const satisfies Record<TaskKind, { value: TaskKind; label: string; icon: IconName }>;

export type ActivitiesTables = Record<never, never>;

import type { ColorToken } from '@/theme/tokens';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

/** A tinted ground, and the colour of the text and icons on it. */
export const TINTS = {
  neutral: { ground: 'bg-sunken', color: 'muted' },
  brand: { ground: 'bg-brand-soft', color: 'brand' },
  success: { ground: 'bg-success-soft', color: 'success' },
  warning: { ground: 'bg-warning-soft', color: 'warning' },
  danger: { ground: 'bg-danger-soft', color: 'danger' },
} as const satisfies Record<Tone, { ground: string; color: ColorToken }>;

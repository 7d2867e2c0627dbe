import type { ColorName } from './colors';

export const TONE_COLORS = {
  brand: { background: 'brandTint', text: 'brand' },
  neutral: { background: 'cardBorder', text: 'secondaryText' },
  warning: { background: 'warningTint', text: 'warningText' },
  error: { background: 'errorTint', text: 'errorText' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

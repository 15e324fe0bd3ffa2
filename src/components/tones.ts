import type { ColorName } from '../theme';

export const toneColors = {
  accent: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'text' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof toneColors;

import type { ColorName } from './theme';

/** Grounds, each with the text colour that reads on it. */
export const TONES = {
  plain: { ground: 'card', text: 'text' },
  neutral: { ground: 'well', text: 'soft' },
  ink: { ground: 'inkTint', text: 'ink' },
  solid: { ground: 'ink', text: 'onInk' },
  right: { ground: 'rightTint', text: 'right' },
  wrong: { ground: 'wrongTint', text: 'wrong' },
  warning: { ground: 'highlighterTint', text: 'amber' },
  highlighter: { ground: 'highlighter', text: 'onHighlighter' },
} satisfies Record<string, { ground: ColorName; text: ColorName }>;

export type Tone = keyof typeof TONES;

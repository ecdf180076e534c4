import type { ColorName } from '../theme';

/** `tex` is drawn when present. `text` is spoken, and drawn for Python code or until the typesetter has loaded. */
export type BlankValue = { text?: string; tex?: string; state?: 'active' | 'right' | 'wrong' };

/** What the student has put in each blank, by name. */
export type Blanks = Record<string, BlankValue>;

/** The font size of a filled blank's name, relative to its value. Feedback refers to blanks by name. */
export const BLANK_NAME_SCALE = 0.65;

export const BLANK_COLORS = {
  idle: { edge: 'outline', ground: 'card', text: 'soft' },
  active: { edge: 'ink', ground: 'inkTint', text: 'ink' },
  right: { edge: 'right', ground: 'rightTint', text: 'right' },
  wrong: { edge: 'wrong', ground: 'wrongTint', text: 'wrong' },
} satisfies Record<string, Record<'edge' | 'ground' | 'text', ColorName>>;

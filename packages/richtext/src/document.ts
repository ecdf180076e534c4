import type { Figure } from './figures/figure.ts';

/** Raise it when `compile` gives a different result for the same text: the server then compiles its items again. */
export const DOCUMENT_FORMAT = 1;

/** Text that is ready to draw. Plain JSON: packs store it as it is. */
export type Document = { blocks: Block[]; glyphs: Glyphs; images?: Images };

/**
 * Outlines, as relative path commands without their opening move. A key names the same outline in every compile, so
 * tables merge by union.
 */
export type Glyphs = Record<string, string>;

export type Images = Record<string, { uri: string; width: number; height: number }>;

export type Block =
  | { type: 'paragraph'; content: Inline[] }
  | { type: 'heading'; level: 1 | 2 | 3; content: Inline[] }
  | { type: 'formula'; formula: Formula }
  /** A list with a `start` is numbered. */
  | { type: 'list'; start?: number; items: Block[][] }
  | { type: 'table'; align: Align[]; head: Inline[][]; rows: Inline[][][] }
  | { type: 'box'; kind: BoxKind; title?: Inline[]; blocks: Block[] }
  | { type: 'reveal'; question: Block[]; answer: Block[] }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'listing'; language: 'python' | 'output' | 'plain'; lines: CodeSpan[][] }
  | { type: 'figure'; figure: Figure }
  /** `id` is a key of the document's `images`. */
  | { type: 'image'; id: string; description: string }
  | { type: 'rule' };

export type Align = 'left' | 'center' | 'right';

export type BoxKind = 'definition' | 'property' | 'theorem' | 'method' | 'example' | 'remark' | 'proof' | 'mistake';

/** Text with no style is a bare string. */
export type Inline = string | StyledText | { type: 'formula'; formula: Formula } | Blank | { type: 'break' };

export type StyledText = { type: 'text'; text: string; bold?: true; italic?: true; code?: true };

export type Blank = { type: 'blank'; name: string };

export type CodeSpan = string | { type: 'keyword' | 'builtin' | 'number' | 'string' | 'comment'; text: string } | Blank;

/** A typeset formula. A line may break between two pieces. `speech` is how a teacher reads it aloud, in French. */
export type Formula = { pieces: Piece[]; speech: string };

/** Lengths are thousandths of an em. The origin is on the baseline, at the left; y grows downwards, as in SVG. */
export type Piece = Drawing & {
  width: number;
  ascent: number;
  depth: number;
  /** The space between this piece and the next. */
  gap?: number;
  /** It starts a step of a displayed chain. A chain that wraps gives each step a line. */
  step?: true;
  tinted?: (Drawing & { tint: Tint })[];
  blanks?: BlankBox[];
};

/** `shapes` is a relative path, from the origin, of whatever is not a glyph: fraction bars, table lines, stretched parts. */
export type Drawing = { marks: [glyph: string, x: number, y: number][]; shapes?: string };

/** Colours are names, which the theme turns into values that suit a light or a dark page. */
export type Tint = 'blue' | 'red' | 'green' | 'orange' | 'purple' | 'grey';

export type BlankBox = { name: string; x: number; y: number; width: number; height: number };

/** An author's macros, by name without the backslash. `#1` to `#9` stand for arguments: `{ scal: '#1\\cdot#2' }`. */
export type Macros = Record<string, string>;

/** `line` counts from 1. The message is French. */
export type Problem = { line: number; message: string };

export type Compile = (markdown: string) => { document: Document; problems: Problem[] };

export type TypesetResult = { ok: true; formula: Formula; glyphs: Glyphs } | { ok: false; error: string };

/** Typesets TeX given without its dollars, in text style unless `display` is set. */
export type Typeset = (tex: string, options?: { display?: boolean }) => TypesetResult;

/** A stretch of Markdown that is not prose. `content` is a formula's TeX, or the name of a fenced block. */
export interface Span {
  kind: 'fence' | 'code' | 'formula';
  content: string;
  start: number;
  end: number;
}

const SPAN = new RegExp(
  [
    /^[ \t]*```(.*)$[^]*?(?:^[ \t]*```|(?![^]))/,
    /`([^`\n]+)`/,
    /\$\$((?:\\[^]|[^\\$\n]|\n(?! *\n))+)\$\$/,
    /\$((?:\\[^]|[^\\$\n]|\n(?! *\n))+)\$/,
    /\\[([]((?:\\[^()[\]]|[^\\\n]|\n(?! *\n))+)\\[)\]]/,
    /\\./,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gm',
);

export function findSpans(markdown: string): Span[] {
  const spans: Span[] = [];
  for (const match of markdown.matchAll(SPAN)) {
    const [whole, fence, code, displayed, inline, bracketed] = match;
    const start = match.index;
    const content = fence ?? code ?? displayed ?? inline ?? bracketed;
    const kind = fence !== undefined ? 'fence' : code ? 'code' : 'formula';
    if (content !== undefined) spans.push({ kind, content: content.trim(), start, end: start + whole.length });
  }
  return spans;
}

export function findFormulas(markdown: string): Span[] {
  return findSpans(markdown).filter((span) => span.kind === 'formula');
}

/** The prose alone, with # in place of each span. */
export function proseOf(markdown: string): string {
  return findSpans(markdown).reduceRight(
    (rest, { start, end }) => `${rest.slice(0, start)}#${rest.slice(end)}`,
    markdown,
  );
}

export function linesBefore(text: string, offset: number): number {
  return text.slice(0, offset).split('\n').length - 1;
}

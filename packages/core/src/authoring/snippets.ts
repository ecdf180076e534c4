/** Text that an editor's button inserts. The part between ‹ and › is left selected, or takes the selection's text. */
export interface Snippet {
  text: string;
  /** `maths` gets its dollars unless it lands in a formula. A `block` gets a paragraph of its own. */
  kind: 'inline' | 'maths' | 'block';
}

export interface Selection {
  start: number;
  end: number;
}

const DELIMITERS = /\\[()[\]$\\]|\$\$?/g;

export function insertSnippet(
  text: string,
  selection: Selection,
  snippet: Snippet,
): { text: string; selection: Selection } {
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);
  const [, head = snippet.text, placeholder = '', tail = ''] = /^([^‹]*)‹([^›]*)›([^]*)$/.exec(snippet.text) ?? [];
  const [opening, closing] = marginsOf(snippet, before, after);
  const middle = placeholder && (text.slice(selection.start, selection.end) || placeholder);
  const start = (before + opening + head).length;
  return {
    text: before + opening + head + middle + tail + closing + after,
    selection: { start, end: start + middle.length },
  };
}

function marginsOf({ kind }: Snippet, before: string, after: string): [string, string] {
  if (kind === 'block') {
    const missingBreaks = (present: RegExpExecArray | null) => '\n\n'.slice(present?.[0].length);
    return [before && missingBreaks(/\n{0,2}$/.exec(before.slice(-2))), after && missingBreaks(/^\n{0,2}/.exec(after))];
  }
  if (kind === 'inline') return ['', ''];
  const paragraph = before.split('\n\n').at(-1) ?? '';
  const delimiters = (paragraph.match(DELIMITERS) ?? []).filter((found) => found !== '\\$' && found !== '\\\\');
  return delimiters.length % 2 === 1 ? ['', ' '] : ['$', '$'];
}

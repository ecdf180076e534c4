export interface Listing {
  /** The line of its opening fence. */
  line: number;
  code: string;
  /** What the text says that it prints. */
  output?: string;
}

const BLOCK = /^([ \t>]*)```(.*)\n([^]*?)^[ \t>]*```[ \t]*$/gm;

/** The listings that are meant to run: those fenced as `python`, not as `python fragment`. */
export function findListings(text: string): Listing[] {
  const blocks = [...text.matchAll(BLOCK)].map(({ 1: indent = '', 2: info = '', 3: content = '', index }) => ({
    info: info.trim().toLowerCase(),
    line: text.slice(0, index).split('\n').length,
    content: content
      .split('\n')
      .map((line) => line.slice(indent.length))
      .join('\n'),
  }));
  return blocks.flatMap(({ info, line, content }, index) => {
    const next = blocks[index + 1];
    return info === 'python' ? { line, code: content, output: next?.info === 'sortie' ? next.content : undefined } : [];
  });
}

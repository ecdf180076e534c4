import type { Compile, Glyphs, Macros, Typeset } from './document.ts';
import { compileBlocks } from './markdown/blocks.ts';
import { extractFormulas } from './markdown/extract-formulas.ts';
import { parseBlocks } from './markdown/parse.ts';
import { createMacroTable } from './tex/expand-macros.ts';
import { createTypesetter } from './typeset.ts';

const MAX_CHARACTERS = 60_000;

/** The compiler never throws on bad input: it reports each problem at its line, and shows that part as plain text. */
export function createCompiler({ macros }: { macros?: Macros } = {}): Compile {
  const typesetAlone = createTypesetter({ macros });
  const macroTable = createMacroTable(macros);

  return (markdown) => {
    if (markdown.length > MAX_CHARACTERS) {
      return {
        document: { blocks: [{ type: 'paragraph', content: [markdown] }], glyphs: {} },
        problems: [{ line: 1, message: `Le texte dépasse ${MAX_CHARACTERS} caractères.` }],
      };
    }
    const glyphs: Glyphs = {};
    const typeset: Typeset = (tex, options) => {
      const result = typesetAlone(tex, options);
      if (result.ok) Object.assign(glyphs, result.glyphs);
      return result;
    };
    const { text, formulas, lines, problems } = extractFormulas(markdown, (command) => macroTable.has(command));
    const blocks = compileBlocks(parseBlocks(text), {
      formulas,
      typeset,
      lineOf: (token) => lines[token.map?.[0] ?? 0] ?? 1,
      report: (line, message) => problems.push({ line, message }),
    });
    return { document: { blocks, glyphs }, problems: problems.sort((a, b) => a.line - b.line) };
  };
}

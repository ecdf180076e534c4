import type { Problem, SourceText } from '../content/source.ts';
import { findFormulas, linesBefore, proseOf } from '../text/spans.ts';

const SLIPS = [
  // 1x, 0x, 1(x + 2), 1\sqrt{2}
  /(?:^|[^\w,.^}])([01] ?(?:[a-z(]|\\(?:left\(|mathrm\{e\}|(?:e|pi|sqrt|ln|cos|sin|vec|vect|overrightarrow)\b)))/g,
  /(?:^|[^_^])((?:[-+]|\\times) *[-+])(?! *\\infty)/g,
  /(?:^|[^a-zA-Z])([xt]\^(?:\{[01]\}|[01](?!\d)))/g,
];

function slipsIn(tex: string): string[] {
  const plain = tex.replace(/\\text\w*\{[^{}]*\}/g, '#').replace(/\{,\}|\\,(?=\d)/g, ',');
  return SLIPS.flatMap((pattern) => [...plain.matchAll(pattern)].flatMap(([, slip]) => slip ?? []));
}

/** What no teacher would write, such as `1x` or `+ -3`, unless the drill's author typed it that way. */
export function checkPrinting({ text, line }: SourceText, writtenAt: (line: number) => string): Problem[] {
  if (/\{\{|\}\}/.test(proseOf(text)))
    return [{ line, message: 'Un {{…}} est mal refermé, ou contient du TeX hors guillemets.' }];
  return findFormulas(text).flatMap(({ content, start, end }) =>
    slipsIn(content).flatMap((slip) => {
      const first = line + linesBefore(text, start);
      const written = text
        .slice(start, end)
        .split('\n')
        .map((_, offset) => writtenAt(first + offset));
      if (slipsIn(written.join('\n').replace(/\{\{[^{}]*\}\}/g, '#')).includes(slip)) return [];
      return {
        line: first,
        message: `« ${slip} » s’affiche dans « ${content} » : mettre toute l’expression dans un seul {{…}}.`,
      };
    }),
  );
}

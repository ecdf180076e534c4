import { type Label, type Labels, SMALL } from '../draw/labels.ts';
import { sum } from '../draw/numbers.ts';
import type { Context } from '../read/context.ts';
import { atLine, refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { valueOf } from '../read/scope.ts';
import { readList, split } from '../read/split.ts';
import { readStyle, type Style } from '../read/style.ts';

const MAX_LEAVES = 32;
const MAX_DEPTH = 5;

/** `value` is NaN unless the weight is a number. */
export type Branch = { line: Line; event: Label; weight?: Label; value: number; style: Style; branches: Branch[] };

export function readBranches(lines: Line[], { scope, labels }: Context): { branches: Branch[]; headings: Label[] } {
  const root: Branch[] = [];
  let ancestors: Branch[] = [];
  let headings: Label[] = [];
  let repeats = 1;
  for (const line of lines) {
    atLine(line, () => {
      if (line.keyword === 'niveaux') headings = readList(line.content).map((heading) => labels.free(heading, SMALL));
      else if (line.keyword === 'repeter') repeats = scope.count(line.content.replace(/ fois$/i, ''), MAX_DEPTH);
      else {
        const branch = readBranch(line, labels);
        ancestors = ancestors.filter((ancestor) => ancestor.line.indent < line.indent);
        const siblings = ancestors.at(-1)?.branches ?? root;
        siblings.push(branch);
        if (ancestors.push(branch) > MAX_DEPTH) refuse(`Un arbre a au plus ${MAX_DEPTH} niveaux.`);
        // Rounded probabilities may go a little over.
        if (branch.value < 0 || sum(siblings.map(({ value }) => value || 0)) > 1.011) {
          refuse("Les probabilités issues d'un même nœud sont positives, et leur somme ne dépasse pas 1.");
        }
      }
    });
  }
  if (root.length === 0) refuse('Écris une branche par ligne, par exemple « A : 0,3 ».');
  if (leavesOf(root).length ** repeats > MAX_LEAVES) refuse(`Un arbre a au plus ${MAX_LEAVES} feuilles.`);
  let branches = root;
  for (let round = 1; round < repeats; round++) branches = grafted(root, branches);
  return { branches, headings };
}

function readBranch(line: Line, labels: Labels): Branch {
  const [event, weight, extra] = split(line.head, /:/g);
  if (!event || extra !== undefined) refuse('Écris par exemple « A : 0,3 ».');
  return {
    line,
    event: labels.event(event),
    weight: weight ? labels.value(weight, SMALL) : undefined,
    value: valueOf(weight ?? ''),
    style: readStyle(line, labels, 'text'),
    branches: [],
  };
}

function grafted(stock: Branch[], scion: Branch[]): Branch[] {
  return stock.length === 0 ? scion : stock.map((branch) => ({ ...branch, branches: grafted(branch.branches, scion) }));
}

export function leavesOf(branches: Branch[]): Branch[] {
  return branches.flatMap((branch) => (branch.branches.length > 0 ? leavesOf(branch.branches) : [branch]));
}

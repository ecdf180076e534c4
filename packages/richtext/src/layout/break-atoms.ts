import type { Atom } from './atoms.ts';

/** A kind of place to break at, used only on a run wider than `over`. Short neighbours are joined up to `join`. */
type Rule = { before?: Atom['role'][]; after?: Atom['role'][]; inBrackets?: true; over: number; join: number };

// From the best place to the worst. Seven em fit a 320 px screen at twice the text size.
const IN_TEXT: Rule[] = [
  { after: ['link', 'words', 'punctuation', 'quad'], before: ['words'], over: 7000, join: 7000 },
  { after: ['relation'], over: 7000, join: 7000 },
  { after: ['sum'], over: 7000, join: 7000 },
  { after: ['product'], over: 8000, join: 7000 },
  { after: ['punctuation', 'relation'], inBrackets: true, over: 11000, join: 7000 },
  { after: ['sum'], inBrackets: true, over: 13000, join: 7000 },
];

// As on a board, a new line starts with its relation.
const DISPLAYED: Rule[] = [
  { before: ['link', 'words'], after: ['punctuation', 'quad'], over: 7000, join: 0 },
  { before: ['relation'], over: 7000, join: 0 },
  { before: ['sum'], over: 7000, join: 6000 },
  { before: ['product'], over: 9000, join: 7000 },
  { after: ['punctuation'], inBrackets: true, over: 14000, join: 7000 },
];

/** Cuts a formula into the runs between which a line may break. Few runs are better: each one is a view. */
export function breakAtoms(atoms: Atom[], display: boolean): Atom[][] {
  let runs = [atoms];
  for (const rule of display ? DISPLAYED : IN_TEXT) {
    runs = runs.flatMap((run) => (widthOf(run) > rule.over ? joinShort(cut(run, rule), rule.join) : [run]));
  }
  return runs.map((run, index) => (index < runs.length - 1 ? withoutTrailingSpace(run) : run));
}

function widthOf(run: Atom[]): number {
  return (run.at(-1)?.right ?? 0) - (run[0]?.left ?? 0);
}

function cut(atoms: Atom[], rule: Rule): Atom[][] {
  const runs: Atom[][] = [[]];
  let brackets = 0;
  let previous: Atom | undefined;
  for (const [index, atom] of atoms.entries()) {
    if (atom.role === 'quad') {
      previous &&= atom;
    } else if (atom.role !== 'space') {
      // Words at the very end are a unit, which stays with its number.
      const isUnit = atom.role === 'words' && index >= atoms.length - 2;
      const breaks = previous && (rule.after?.includes(previous.role) || rule.before?.includes(atom.role));
      if (breaks && !isUnit && (brackets <= 0 || rule.inBrackets)) runs.push([]);
      if (atom.role === 'open') brackets++;
      if (atom.role === 'close') brackets--;
      previous = isUnit ? undefined : atom;
    }
    runs.at(-1)?.push(atom);
  }
  return runs;
}

function joinShort(runs: Atom[][], limit: number): Atom[][] {
  const joined: Atom[][] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last && widthOf([...last, ...run]) <= limit) last.push(...run);
    else joined.push(run);
  }
  return joined;
}

function withoutTrailingSpace(run: Atom[]): Atom[] {
  const role = run.at(-1)?.role;
  return role === 'space' || role === 'quad' ? withoutTrailingSpace(run.slice(0, -1)) : run;
}

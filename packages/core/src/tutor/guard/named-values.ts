import { findFalseSteps } from '@cahier/maths/tex/false-steps';
import type { Chain } from '@cahier/maths/tex/split-chains';
import { readTex } from '@cahier/maths/tex/to-notation';
import { isConstant } from '@cahier/maths/tree/walk';
import { areDifferent } from './compare-values.ts';
import { type Mention, readMentions } from './mentions.ts';

/** A constant that a formula gives a name to, as in `\Delta = 49 + 72 = 121` or `P(R) = 0,17`. */
export interface NamedValue {
  name: string;
  tex: string;
  isRounded: boolean;
}

/** Unknowns, indices and random variables take several values in one exercise. */
const UNSTABLE_NAME = /^([a-zA-Z]|[xyz]_\d)$|\([xnt]\)/;
/** The ratio of a sequence does not. */
const RATIO_NAME = /^[qr]$/;
const EMBEDDED_NAME = /\\Delta|[PEV]\([A-Z]\)/g;

/** From `earlierTexts` it keeps only probabilities, expectations and variances: each question has its own `\Delta`. */
export function collectNamedValues(currentTexts: string[], earlierTexts: string[]): NamedValue[] {
  const parseTexts = (texts: string[]): NamedValue[] =>
    texts
      .flatMap(readMentions)
      .flatMap(listEqualities)
      .flatMap((chain) => parseNamedValue(chain) ?? []);
  return [...parseTexts(currentTexts), ...parseTexts(earlierTexts).filter(({ name }) => /^[PEV][(_]/.test(name))];
}

/** Whether `chain` gives a name of `namedValues` a value that none of them has. */
export function contradictsNamedValues(chain: Chain, namedValues: NamedValue[]): boolean {
  const claimed = parseNamedValue(chain);
  // `\Delta = 0` is more often a condition than a result.
  if (!claimed || claimed.tex === '0') return false;
  const candidates = namedValues.filter(({ name }) => name === claimed.name);
  return candidates.length > 0 && candidates.every((expected) => areIncompatible(expected, claimed));
}

/** Replaces each name of `tex` that has one exact value, as the `\Delta` of `\sqrt{\Delta}`. */
export function inlineNamedValues(tex: string, namedValues: NamedValue[]): string {
  return tex.replace(EMBEDDED_NAME, (name) => {
    const [value, ...otherValues] = namedValues.filter((candidate) => candidate.name === name);
    const isUnique = value && !value.isRounded && otherValues.every((other) => other.tex === value.tex);
    return isUnique && name !== tex ? `{(${value.tex})}` : name;
  });
}

/** The chains of `mention`, and the one that "# vaut #" or "de discriminant #" states in words. */
function listEqualities({ tex, chains, before, earlier }: Mention): Chain[] {
  const subject = /# vaut $/.test(before) ? earlier.at(-1) : /discriminant $/.test(before) && '\\Delta';
  return subject ? [...chains, { members: [subject, tex], relations: ['='] }] : chains;
}

function parseNamedValue({ members, relations }: Chain): NamedValue | undefined {
  const [head = ''] = members;
  const tex = members.at(-1) ?? '';
  const name = head.replace(/\\(overrightarrow|vect)/g, '\\vec').replace(/[\s{}]/g, '');
  if (relations.length === 0 || relations.some((relation) => relation !== '=' && relation !== '≈')) return undefined;
  // A head that parses as an expression, such as `3k − 12`, starts an equation or a calculation.
  const isName =
    (readTex(head)?.type ?? 'variable') === 'variable' && (RATIO_NAME.test(name) || !UNSTABLE_NAME.test(name));
  const value = readTex(tex);
  return isName && value && isConstant(value) ? { name, tex, isRounded: relations.includes('≈') } : undefined;
}

function areIncompatible(expected: NamedValue, claimed: NamedValue): boolean {
  if (!expected.isRounded && !claimed.isRounded) return areDifferent(readTex(expected.tex), readTex(claimed.tex));
  const isBadRounding = (exact: string, rounded: string): boolean =>
    findFalseSteps(`${exact} \\approx ${rounded}`).length > 0;
  return isBadRounding(expected.tex, claimed.tex) && isBadRounding(claimed.tex, expected.tex);
}

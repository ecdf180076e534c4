import type { Chain } from '@cahier/maths/tex/split-chains';
import { readTex } from '@cahier/maths/tex/to-notation';
import type { Tree } from '@cahier/maths/tree/tree';
import { isConstant, substitute, variablesOf } from '@cahier/maths/tree/walk';
import { checkWorking } from '@cahier/maths/working/check-working';
import type { Field } from '../../content/items.ts';
import { judgeLine } from '../../practice/judge-line.ts';
import { areDifferent } from './compare-values.ts';
import type { Mention } from './mentions.ts';
import { chainAsTyped, chainsOf } from './notation.ts';

const DEDUCTION_IN_WORDS =
  /(?<!# et )#,? (?:ce qui |qui |et )?(?:donne|equivaut a|est equivalente? a|donc|d'ou|soit|devient|s'ecrit|revient a|c'est-a-dire|(?:on|tu) (?:obtien[st]|trouves?|tires?|en dedui[st]))(?: donc| alors)?(?: :)? $/;
const RESTATEMENT_IN_WORDS =
  /(?:^|, )(?:l'|ton )(?:in)?equation (?:equivaut a|devient|s'ecrit|revient a)(?: donc| alors)? $/;
const DEDUCTION_SIGN = /\\(iff|implies|(Long)?([lL]eft)?[rR]ightarrow)/;
const RELATION = /^([=<>]|\\[lg]e(q|qslant)?)$/;

/** An equation or an inequality in one unknown. */
interface Condition {
  line: string;
  unknown: string;
  left: Tree;
  right: Tree;
  isEquation: boolean;
}

/** Whether `mention` deduces a condition that does not follow from the previous one: "3k − 12 = 0, donc k = −4". */
export function hasFalseDeduction({ tex, chains, before, earlier }: Mention): boolean {
  const premises = DEDUCTION_IN_WORDS.test(before) ? chainsOf(earlier.at(-1) ?? '').slice(-1) : [];
  const conditions = [...premises, ...(DEDUCTION_SIGN.test(tex) ? chains : chains.slice(0, 1))].map(parseCondition);
  return conditions.some((conclusion, index) => {
    const premise = conditions[index - 1];
    return premise !== undefined && conclusion !== undefined && isFalseDeduction(premise, conclusion);
  });
}

/** Whether `mention` is given as equivalent to the question's own equation, and the checker refuses it. */
export function isFalseRestatement({ chains, before, after, inExample }: Mention, fields: Field<string>[]): boolean {
  const [condition, ...otherConditions] = chains.map(parseCondition);
  if (!condition || otherConditions.length > 0 || /^ (ou|et) #/.test(after)) return false;
  const [field] = fields;
  if (inExample || !field?.start?.includes(condition.unknown) || !RESTATEMENT_IN_WORDS.test(before)) return false;
  return judgeLine(field, [], condition.line).status === 'wrong';
}

function parseCondition(chain: Chain): Condition | undefined {
  const [left, right] = chain.members.map(readTex);
  if (!left || !right || !RELATION.test(chain.relations.join())) return undefined;
  const [unknown, ...otherVariables] = variablesOf(left, right);
  if (!unknown || otherVariables.length > 0) return undefined;
  return { line: chainAsTyped(chain), unknown, left, right, isEquation: chain.relations[0] === '=' };
}

function isFalseDeduction(premise: Condition, conclusion: Condition): boolean {
  // From a solved premise, such as `x > 2`, a deduction is an implication and need not be an equivalence.
  if (isSolved(premise) || premise.unknown !== conclusion.unknown || premise.isEquation !== conclusion.isEquation)
    return false;
  if (conclusion.isEquation && isSolved(conclusion)) {
    // The conclusion may be one solution of several.
    const scope = { [conclusion.unknown]: conclusion.right };
    return areDifferent(substitute(premise.left, scope), substitute(premise.right, scope));
  }
  // A length or a duration is positive without saying so: δ² ≥ 9 gives δ ≥ 3.
  const lines = [premise.line, conclusion.line];
  return [undefined, ']0 ; +inf['].every(
    (domain) => checkWorking({ lines, domain, final: false }).verdict === 'incorrect',
  );
}

function isSolved({ left, right }: Condition): boolean {
  return left.type === 'variable' && isConstant(right);
}

import type { Tree } from '../../tree/tree.ts';
import { CORRECT, wrongForm } from '../judgements.ts';
import type { Judgement, WrongFormReason } from '../reasons.ts';
import type { AnswerForm } from '../spec.ts';
import { isAsCalculatedAs } from './calculated.ts';
import { flawInExpanded, isCanonical } from './expanded.ts';
import { flawInFactored } from './factored.ts';
import { isDecimal, isIrreducible, isRadical } from './numbers.ts';
import { isScientific } from './scientific.ts';
import { flawInPower, isSingleExp, isSingleFraction, isSingleLn } from './single.ts';

const TESTS = {
  calculated: isAsCalculatedAs,
  canonical: isCanonical,
  irreducible: isIrreducible,
  decimal: isDecimal,
  scientific: isScientific,
  radical: isRadical,
  singleFraction: isSingleFraction,
  singleLn: isSingleLn,
  singleExp: isSingleExp,
};

/** Judges how a value is written, once it is known to be right. */
export function checkForm(given: Tree, expected: Tree, form: AnswerForm = 'any'): Judgement {
  const flaw = flawOf(given, expected, form);
  return flaw ? wrongForm(flaw) : CORRECT;
}

function flawOf(given: Tree, expected: Tree, form: AnswerForm): WrongFormReason | undefined {
  switch (form) {
    case 'any':
      return undefined;
    case 'expanded':
    case 'reduced':
      return flawInExpanded(given);
    case 'factored':
      return flawInFactored(given, expected);
    case 'power':
      return flawInPower(given, expected);
    default:
      return TESTS[form](given, expected) ? undefined : { code: 'notInForm', form };
  }
}

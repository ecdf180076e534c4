import type { WrittenAnswer } from '@cahier/core/content/body/read-fields';
import type { ItemSource, Problem } from '@cahier/core/content/source';
import { verifyClaim, type Finding } from '../../oracle/verify.ts';
import { drawItem } from '../draws.ts';
import { findListingFault, verifyInPython } from '../python/check-python.ts';
import { runPython } from '../python/interpreter.ts';
import { findListings } from '../python/listings.ts';

export interface Recomputation {
  problems: Problem[];
  answers: { line: number; expected: string; outcome: Finding['outcome'] | 'unclaimed' }[];
}

const pythonOf = ({ claim }: WrittenAnswer) => /^python\s*\(([^]*)\)$/.exec(claim?.text ?? '')?.[1];

async function verify(answer: WrittenAnswer): Promise<Finding | undefined> {
  const python = pythonOf(answer);
  if (python) return verifyInPython(python, answer);
  return answer.claim && verifyClaim(answer.claim.text, answer.spec);
}

/** The independent checks of one draw. Python has one namespace, so await each call before the next. */
export async function recompute(item: ItemSource, seed: number): Promise<Recomputation> {
  const { text, answers, sourceLine } = drawItem(item, seed);
  const listings = findListings(text);
  const result: Recomputation = { problems: [], answers: [] };
  if (listings.length > 0 || answers.some(pythonOf)) await runPython('reset');

  // In reading order, so that a claim meets the listing with blanks, not the full one in the solution below it.
  for (const part of [...listings, ...answers].sort((a, b) => a.line - b.line)) {
    if ('code' in part) {
      const message = await findListingFault(part, answers);
      if (message) result.problems.push({ line: sourceLine(part.line), message });
      continue;
    }
    const finding = await verify(part);
    result.answers.push({
      line: sourceLine(part.line),
      expected: part.spec.expected,
      outcome: finding?.outcome ?? 'unclaimed',
    });
    if (finding && 'message' in finding)
      result.problems.push({ line: sourceLine((part.claim ?? part).line), message: finding.message });
  }
  return result;
}

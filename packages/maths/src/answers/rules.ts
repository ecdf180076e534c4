import { evaluateExact } from '../evaluate/exact.ts';
import { readMaths } from '../read/read-maths.ts';
import { readRealSet } from '../solve/real-sets.ts';
import type { Tree } from '../tree/tree.ts';
import type { UndecidedReason } from './reasons.ts';
import type { AnswerSpec } from './spec.ts';

/** The options of an `AnswerSpec`, once read. */
export interface Rules extends Pick<AnswerSpec, 'form' | 'round' | 'constant'> {
  tolerance?: Tree;
  domain?: Tree;
}

const MAX_DECIMALS = 12;

export function readRules(spec: AnswerSpec): { rules: Rules } | { faultyField: UndecidedReason['field'] } {
  const { form, round, constant } = spec;
  if (round !== undefined && !(Number.isInteger(round) && Math.abs(round) <= MAX_DECIMALS))
    return { faultyField: 'round' };

  const domain = spec.domain ? readRealSet(spec.domain) : undefined;
  if (spec.domain && !domain) return { faultyField: 'domain' };

  const rules = { form, round, constant, domain };
  if (!spec.tolerance) return { rules };
  const reading = readMaths(spec.tolerance);
  const size = reading.ok ? evaluateExact(reading.tree) : undefined;
  if (!reading.ok || !size || size.s < 0n) return { faultyField: 'tolerance' };
  return { rules: size.n === 0n ? rules : { ...rules, tolerance: reading.tree } };
}

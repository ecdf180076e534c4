import { proseOf } from '../../text/spans.ts';
import type { Situation } from '../situation.ts';
import { findChoiceLeaks } from './choice-leaks.ts';
import { findFalseCalculations } from './false-calculations.ts';
import { findLeaks } from './leaks.ts';
import { readMentions } from './mentions.ts';

/** Why a reply must not reach the student. `text` is the piece at fault. */
export interface Fault {
  kind: 'leak' | 'falseCalculation' | 'markup';
  text: string;
}

const HTML_OR_LINK = /<\/?[a-z]{2,}[^<>]*>|\bhttps?:\/\/\S+|\bwww\.\S+/gi;

export function findFaults(situation: Situation, reply: string): Fault[] {
  const mentions = readMentions(reply);
  const faults = (kind: Fault['kind'], texts: string[]): Fault[] => [...new Set(texts)].map((text) => ({ kind, text }));
  return [
    ...faults('leak', [...findLeaks(situation, mentions), ...findChoiceLeaks(situation, reply, mentions)]),
    ...faults('falseCalculation', findFalseCalculations(situation, mentions)),
    ...faults('markup', proseOf(reply).match(HTML_OR_LINK) ?? []),
  ];
}

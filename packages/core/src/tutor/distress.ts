import { fold } from '../text/fold.ts';

const DISTRESS = [
  /suicid|mourir|me tuer|en finir|disparaitre pour|me (faire|fais) du mal|scarifi|plus (envie de )?vivre/,
  /harcel|me (frappe|bat|tape|menace|touche)(nt|tent)?\b|\bviol(ee?|ences?)?\b|agress|maltrait|en danger/,
  /depress|deprim|en peux plus|peur de rentrer/,
  /(kill|hurt|harm) myself|want to die|bull(y|ied)|abused/,
];

/** Decides only whether the helplines open by themselves, so it errs on the side of yes. */
export function soundsDistressed(message: string): boolean {
  const folded = fold(message);
  return DISTRESS.some((pattern) => pattern.test(folded));
}

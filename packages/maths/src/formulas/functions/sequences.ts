import { UndefinedValue } from '../errors.ts';
import { asBoolean, integer, list, MAX_ITEMS, type Value } from '../values.ts';
import { type Arguments, functionTable } from './arguments.ts';

const LAST_RANK = 2000;

export const SEQUENCE_FUNCTIONS = functionTable({
  terme: [3, 3, (given) => termsUpTo(given, given.integer(2, 0, LAST_RANK)).last],
  termes: [3, 3, (given) => list(termsUpTo(given, given.integer(2, 0, MAX_ITEMS - 1)).all)],
  rang: [3, 3, firstRank],
  seuil: [2, 3, threshold],
});

function termsUpTo(given: Arguments, rank: number): { all: Value[]; last: Value } {
  let last = given.value(1);
  const all = [last];
  for (let n = 0; n < rank; n++) {
    last = given.value(0, { u: last, n: integer(n) });
    all.push(last);
  }
  return { all, last };
}

function firstRank(given: Arguments): Value {
  let u = given.value(1);
  return search(0, (n) => {
    if (asBoolean(given.value(2, { u, n }))) return true;
    u = given.value(0, { u, n });
    return false;
  });
}

function threshold(given: Arguments): Value {
  const first = given.has(2) ? given.integer(2, 0, LAST_RANK) : 0;
  return search(first, (n) => asBoolean(given.value(0, { [given.name(1)]: n })));
}

function search(first: number, fits: (n: Value) => boolean): Value {
  for (let n = first; n <= LAST_RANK; n++) if (fits(integer(n))) return integer(n);
  throw new UndefinedValue(`Aucun entier jusqu’à ${LAST_RANK} ne vérifie cette condition.`);
}

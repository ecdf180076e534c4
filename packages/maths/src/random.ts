/** Each call gives the next number of [0, 1). */
export type Random = () => number;

/** Uses 32-bit integer arithmetic alone, so a seed gives the same numbers on every engine. Not for secrets. */
export function createRandom(seed: number | string): Random {
  let state = 0;
  for (const character of String(seed)) state = scramble(state + (character.codePointAt(0) ?? 0));
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    return scramble(state) / 2 ** 32;
  };
}

/** Spreads each bit over the whole word, so that neighbouring seeds have nothing in common. */
function scramble(word: number): number {
  const once = Math.imul(word ^ (word >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** An integer from 0 to `count - 1`. */
export function randomIndex(count: number, random: Random): number {
  return Math.floor(random() * count);
}

export function shuffle<Item>(items: readonly Item[], random: Random): Item[] {
  const shuffled: Item[] = [];
  for (const item of items) shuffled.splice(randomIndex(shuffled.length + 1, random), 0, item);
  return shuffled;
}

import { createRandom, randomIndex, shuffle } from './random.ts';

// Attempts are stored by seed, so a change here would show students another exercise than the one they missed.
test('a seed always gives the same numbers', () => {
  const random = createRandom(1);
  expect(Array.from({ length: 4 }, () => randomIndex(1000, random))).toEqual([451, 181, 355, 328]);
});

test('neighbouring seeds give each order about as often', () => {
  const counts = new Map<string, number>();
  for (let seed = 0; seed < 6000; seed++) {
    const order = shuffle(['a', 'b', 'c'], createRandom(seed)).join('');
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  expect([...counts.keys()].sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
  for (const count of counts.values()) expect(Math.abs(count - 1000)).toBeLessThan(100);
});

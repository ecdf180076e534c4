import { createRequire } from 'node:module';

// Its CommonJS build loads in a third of the time that its ES modules take.
const mathjs = createRequire(import.meta.url)('mathjs/number') as typeof import('mathjs');

export const { combinations, factorial, gcd, lcm, parse } = mathjs;

import { firstLoadBytes } from './first-load.ts';

// Fails if the web export in the folder given makes a first visit load too much JavaScript.

const BUDGET_KB = 450;

const kilobytes = Math.ceil((await firstLoadBytes(process.argv[2] ?? '.')) / 1000);
console.log(`First-load JavaScript: ${kilobytes} kB gzipped, of ${BUDGET_KB} allowed`);
if (kilobytes > BUDGET_KB) process.exitCode = 1;

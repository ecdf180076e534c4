import type { Labels } from '../draw/labels.ts';
import type { Scope } from './scope.ts';

/** What a layout needs to turn text into numbers and labels. There is one for each position of a slider. */
export type Context = { scope: Scope; labels: Labels };

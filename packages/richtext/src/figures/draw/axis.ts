import type { Context } from '../read/context.ts';
import { atLine, refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { type Range, readRange, span } from '../read/ranges.ts';
import { type Label, type Labels, SMALL } from './labels.ts';
import { findDenominator, formatFraction, formatNumber, formatPi, isWhole } from './numbers.ts';

const MAX_TICKS = 120;
const LEAST_TICK_GAP = 19;
const LEAST_UNIT = 13;

/** What the author asked of an axis. */
export type AxisWishes = { range?: Range; step?: number; title?: Label; line?: Line };

export type Axis = Range & { step: number; title?: Label };

export type Tick = { value: number; label?: Label };

export function readAxis(line: Line, { scope, labels }: Context): AxisWishes {
  const [range, step, title] = [line.value('de'), line.value('pas'), line.label()];
  if (line.content) refuse(`Écris par exemple « ${line.keyword} de -2 à 5 », « f(x) = 2x » ou « droite y = 2x ».`);
  return {
    line,
    ...(range !== undefined && { range: readRange(`de ${range}`, scope) }),
    ...(step !== undefined && { step: scope.positive(step) }),
    ...(title !== undefined && { title: labels.free(title) }),
  };
}

/** The least of 1, 2, 5, 10, 20… and their tenths that reaches `least`. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least * 0.999) ?? 10);
}

/** An axis of this length on the canvas. With no range from the author, it covers `needed` and ends on ticks. */
export function chooseAxis(wishes: AxisWishes, needed: Range, length: number): Axis {
  const range = wishes.range ?? needed;
  const fitsUnits = span(range) >= 3 && length / span(range) >= LEAST_UNIT;
  // Students count squares, so a square is one unit whenever that leaves enough of them.
  const step = wishes.step ?? (fitsUnits ? 1 : roundStep((span(range) * LEAST_TICK_GAP) / length));
  if (!(span(range) / step <= MAX_TICKS)) {
    atLine(wishes.line ?? { number: 1 }, () => refuse(`Un axe porte au plus ${MAX_TICKS} graduations.`));
  }
  const outwards = { min: Math.floor(range.min / step + 1e-6) * step, max: Math.ceil(range.max / step - 1e-6) * step };
  return { ...(wishes.range ?? outwards), step, title: wishes.title };
}

/** Every tick. As many are labelled as fit, by the `width` or the `height` of their labels. */
export function ticksOf(axis: Axis, length: number, extent: 'width' | 'height', labels: Labels): Tick[] {
  const first = Math.ceil(axis.min / axis.step - 1e-6);
  const count = Math.floor(axis.max / axis.step + 1e-6) - first + 1;
  const inPi = formatPi(axis.step) !== undefined;
  const values = Array.from({ length: Math.min(count, MAX_TICKS + 3) }, (_, index) => (first + index) * axis.step);
  // A step such as 1/3 has no decimal form. Only integers are labelled, or fractions if there are under two integers.
  const denominator = isWhole(axis.step * 1e6) ? 1 : (findDenominator(axis.step) ?? 1);
  const inFractions = denominator > 1 && values.filter(isWhole).length < 2;
  const ticks = values.map((value) => {
    const exact = inPi ? formatPi(value) : inFractions && formatFraction(value);
    return { value, label: exact ? labels.value(exact, SMALL) : labels.text(formatNumber(value), SMALL) };
  });
  const needed = Math.max(...ticks.map(({ label }) => label[extent])) + (extent === 'width' ? 8 : 7);
  const gap = (length * axis.step) / span(axis);
  const fitting = [1, 2, 4, 5, 10, 20, 25, 50]
    .map((every) => (inFractions ? every : every * denominator))
    .filter((every) => every * gap >= needed);
  const isRound = (every: number) => every === 1 || inPi || isWhole(roundStep(every * axis.step) / (every * axis.step));
  const every = fitting.find(isRound) ?? fitting[0] ?? MAX_TICKS;
  return ticks.map((tick, index) => ((first + index) % every === 0 ? tick : { value: tick.value }));
}

/** From a value to its place between two ends on the canvas. */
export function scaleOf(range: Range, start: number, end: number): (value: number) => number {
  return (value) => start + ((value - range.min) / span(range)) * (end - start);
}

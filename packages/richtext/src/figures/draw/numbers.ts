import type { Vec } from './vectors.ts';

/** As French prints it: a decimal comma, a true minus sign, and groups of digits from five digits up. */
export function formatNumber(value: number, decimals = 6): string {
  if (Number.isNaN(value)) return 'non défini';
  if (!Number.isFinite(value)) return value > 0 ? '+∞' : '−∞';
  const digits = Math.abs(value).toFixed(decimals);
  const [whole = '', fraction = ''] = digits.split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, '\u00a0') : whole;
  const sign = value < 0 && Number(digits) > 0 ? '−' : '';
  return sign + grouped + `,${fraction}`.replace(/,?0*$/, '');
}

/** To the precision at which one reads a graph. */
export function roughly(value: number): string {
  return formatNumber(value, Math.abs(value) < 0.1 ? 4 : 2);
}

export function formatPoint({ x, y, z }: Vec, dimensions = 2): string {
  return `(${[x, y, z].slice(0, dimensions).map(roughly).join(' ; ')})`;
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function isWhole(value: number): boolean {
  return Math.abs(value - Math.round(value)) < 1e-7;
}

/** The least denominator, up to 60, with which `value` is a fraction. */
export function findDenominator(value: number): number | undefined {
  return Array.from({ length: 60 }, (_, index) => index + 1).find((denominator) => isWhole(value * denominator));
}

/** `−4/3`, if `value` is a simple fraction other than an integer. */
export function formatFraction(value: number): string | undefined {
  const denominator = findDenominator(value) ?? 1;
  return denominator > 1 ? `${formatNumber(value * denominator, 0)}/${denominator}` : undefined;
}

/** `3π/4`, if the value is a simple multiple of π other than 0. */
export function formatPi(value: number): string | undefined {
  const denominator = [1, 2, 3, 4, 5, 6, 8, 10, 12].find((candidate) => isWhole((value * candidate) / Math.PI));
  const numerator = denominator && Math.round((Math.abs(value) * denominator) / Math.PI);
  if (!numerator) return undefined;
  return `${value < 0 ? '−' : ''}${numerator === 1 ? '' : numerator}π${denominator === 1 ? '' : `/${denominator}`}`;
}

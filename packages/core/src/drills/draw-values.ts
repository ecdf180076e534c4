import { bind, type Context } from '@cahier/maths/formulas/context';
import { FormulaError } from '@cahier/maths/formulas/errors';
import { evaluateFormula } from '@cahier/maths/formulas/evaluate-formula';
import { operate } from '@cahier/maths/formulas/operators';
import { nearestRational } from '@cahier/maths/formulas/symbolic/order';
import {
  asExpression,
  asInteger,
  asItems,
  collection,
  integer,
  isSame,
  list,
  MAX_ITEMS,
  type Value,
} from '@cahier/maths/formulas/values';
import { randomIndex } from '@cahier/maths/random';
import type { Draw, Range, Source, Target } from './template.ts';

/** The values on offer, made only when picked: a range may hold millions. */
interface Pool {
  size: number;
  at: (index: number) => Value | undefined;
}

const PICKS_PER_VALUE = 100;

/** Undefined when no value fits, as may happen with bounds that were themselves drawn. */
export function drawValues({ targets, areDistinct, source }: Draw, context: Context): Context | undefined {
  const pools = poolsOf(source, context);
  const isExcepted = exceptionsOf(source, context);
  const taken: Value[] = [];

  const pick = (): Value | undefined => {
    for (let attempt = 0; attempt < PICKS_PER_VALUE; attempt++) {
      context.spend(1 + taken.length);
      const parts = pools.flatMap((pool) => pool.at(randomIndex(pool.size, context.random)) ?? []);
      const value = pools.length > 1 ? collection('tuple', parts) : parts[0];
      if (!value || parts.length < pools.length) return undefined;
      if ([value, ...parts].some(isExcepted) || taken.some((other) => isSame(other, value))) continue;
      if (areDistinct) taken.push(value);
      return value;
    }
    return undefined;
  };

  let extended = context;
  for (const { target, count } of targets) {
    const length = count ? asInteger(evaluateFormula(count, context), 1, MAX_ITEMS) : 1;
    const values = Array.from({ length }, pick).flatMap((value) => value ?? []);
    if (!values[0] || values.length < length) return undefined;
    extended = assign(target, count ? list(values) : values[0], extended);
  }
  return extended;
}

export function allValues(source: Source, context: Context): Value[] {
  const [pool, other] = poolsOf(source, context);
  if (!pool || other || pool.size > MAX_ITEMS)
    throw new FormulaError(`@pour parcourt une seule liste, de ${MAX_ITEMS} valeurs au plus.`);
  const isExcepted = exceptionsOf(source, context);
  const values = Array.from({ length: pool.size }, (_, index) => pool.at(index) ?? []).flat();
  return values.filter((value) => !isExcepted(value));
}

export function assign(target: Target, value: Value, context: Context): Context {
  if (typeof target === 'string') return bind(context, target, value);
  const items = asItems(value);
  if (items.length !== target.length)
    throw new FormulaError(`Il y a ${target.length} noms pour ${items.length} valeurs.`);
  return target.reduce((outer, name, index) => bind(outer, name, items[index] ?? value), context);
}

function poolsOf(source: Source, context: Context): Pool[] {
  if ('ranges' in source) return source.ranges.map((range) => poolOfRange(range, context));
  const choices = spread(evaluateFormula(source.choices, context));
  return [{ size: choices.length, at: (index) => choices[index] }];
}

function poolOfRange(range: Range, context: Context): Pool {
  const first = evaluateFormula(range.first, context);
  const step = evaluateFormula(range.step, context);
  const width = operate('subtract', evaluateFormula(range.last, context), first);
  const steps = nearestRational(asExpression(operate('divide', width, step)));
  if (steps.gt(0) && steps.lt(1) && range.first.type === 'number' && range.last.type === 'number') {
    throw new FormulaError('Le pas dépasse l’écart entre les bornes : ajouter par exemple « pas 0,1 ».');
  }
  const size = Math.max(0, steps.floor().valueOf() + 1);
  return {
    size,
    at: (index) => (index < size ? operate('add', first, operate('multiply', integer(index), step)) : undefined),
  };
}

function exceptionsOf({ except }: Source, context: Context): (value: Value) => boolean {
  const exceptions = except ? spread(evaluateFormula(except, context)).flatMap(spread) : [];
  return (value) => {
    context.spend(exceptions.length);
    return exceptions.some((exception) => exception.kind === value.kind && isSame(exception, value));
  };
}

function spread(value: Value): Value[] {
  return value.kind === 'list' || value.kind === 'set' ? value.items : [value];
}

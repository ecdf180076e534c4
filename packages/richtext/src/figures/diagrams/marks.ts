import type { Colour } from '../figure.ts';
import { POINT_NAME } from '../geometry/scene.ts';
import type { Context } from '../read/context.ts';
import type { Line } from '../read/line.ts';
import { nameTex, valueTex } from '../read/notation.ts';
import { ELEMENT_COST } from '../read/scope.ts';
import { readList } from '../read/split.ts';
import { readStyle, type Style } from '../read/style.ts';

/** A point given by one number. Unless it `isNamed`, its label is that number. */
export type Mark = { value: number; style: Style; isNamed: boolean; hollow: boolean };

/** Reads `A(2)`, `pi/3`, or several of them. */
export function readMarks(line: Line, { scope, labels }: Context, colour: Colour): Mark[] {
  return readList(line.content.replace(/\) (?=[A-Z])/g, ');')).map((item) => {
    scope.spend(ELEMENT_COST);
    const name = POINT_NAME.exec(item)?.[0] ?? '';
    const value = item.slice(name.length);
    return {
      value: scope.number(value),
      style: readStyle(line, labels, colour, nameTex(name) ?? valueTex(value)),
      isNamed: Boolean(name || line.label()),
      hollow: line.has('creux'),
    };
  });
}

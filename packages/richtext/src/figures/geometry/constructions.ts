import { keyword as fold } from '../../markdown/keyword.ts';
import {
  add,
  along,
  between,
  centroid,
  cross,
  distance,
  dot,
  heading,
  norm,
  ORIGIN,
  unit,
  type Vec,
  vec,
} from '../draw/vectors.ts';
import { refuse } from '../read/fault.ts';
import type { Scope } from '../read/scope.ts';
import { expectForm, splitKeeping } from '../read/split.ts';
import type { Scene } from './scene.ts';

export const EPSILON = 1e-7;

export function normalOf([a, b, c]: [Vec, Vec, Vec]): Vec {
  const normal = cross(heading(a, b), heading(a, c));
  return norm(normal) > EPSILON ? unit(normal) : refuse('Ces trois points sont alignés.');
}

export function distinct([a, b]: [Vec, Vec]): [Vec, Vec] {
  return distance(a, b) > EPSILON ? [a, b] : refuse('Ces deux points sont confondus.');
}

/** Two points of the line with this equation in x and y. */
export function lineOfEquation(equation: string, scope: Scope): [Vec, Vec] {
  const [left, right] = expectForm(equation, /^([^=]+)=([^=]+)$/, 'y = 2x + 1')
    .slice(0, 2)
    .map((side) => scope.expression(side, ['x', 'y']));
  const gap = (x: number, y: number) => (left?.({ x, y }) ?? NaN) - (right?.({ x, y }) ?? NaN);
  const c = gap(0, 0);
  const [a, b] = [gap(1, 0) - c, gap(0, 1) - c];
  const isLinear = Math.abs(gap(-3, 7) - (7 * b - 3 * a + c)) < 1e-6 * (1 + Math.abs(c));
  if (!isLinear || (!a && !b)) refuse(`« ${equation} » n'est pas l'équation d'une droite.`);
  return Math.abs(b) > 1e-12 ? [vec(0, -c / b), vec(1, -(a + c) / b)] : [vec(-c / a, 0), vec(-c / a, 1)];
}

/** What follows the `=` of `point M = …`. */
export function construct(text: string, scene: Scene): Vec {
  const [word, rest] = expectForm(text, /^(\S+) ?(?:de )?(.*)$/i, 'point I = milieu [AB]');
  if (fold(word) === 'milieu') return centroid(scene.two(rest));
  if (fold(word) === 'projete') return projection(rest, scene);
  if (fold(word) === 'intersection') return intersection(rest, scene);
  return combination(text, scene);
}

function projection(text: string, scene: Scene): Vec {
  const [source, target] = expectForm(text, /^(.+) sur (.+)$/i, 'point H = projeté C sur (AB)');
  const point = scene.one(source);
  if (scene.list(target).length === 3) {
    const plane = scene.three(target);
    const normal = normalOf(plane);
    return add(point, normal, dot(between(point, plane[0]), normal));
  }
  const [a, b] = distinct(scene.two(target));
  return add(a, heading(a, b), dot(between(a, point), heading(a, b)));
}

function intersection(text: string, scene: Scene): Vec {
  const [first, second] = expectForm(text, /^(.+) et (.+)$/i, 'point K = intersection (AB) et (CD)');
  const [a, b] = distinct(scene.two(first));
  const meetPlane = (origin: Vec, normal: Vec) => {
    if (Math.abs(dot(heading(a, b), normal)) < EPSILON) refuse(`${first} et ${second} sont parallèles.`);
    return along(a, b, dot(between(a, origin), normal) / dot(between(a, b), normal));
  };
  if (scene.list(second).length === 3) return meetPlane(scene.three(second)[0], normalOf(scene.three(second)));
  const [c, d] = distinct(scene.two(second));
  const across = cross(heading(a, b), heading(c, d));
  if (Math.abs(dot(across, between(a, c))) > 1e-6) refuse(`${first} et ${second} ne sont pas coplanaires.`);
  return meetPlane(c, cross(across, heading(c, d)));
}

/** A sum such as `A + 2/3 AB - (1 ; 2)`, in which two points make a vector. */
function combination(text: string, scene: Scene): Vec {
  const parts = splitKeeping(text, /[+-]/g);
  let total = ORIGIN;
  let sign = 1;
  for (const part of parts.filter((term) => term && term !== '+')) {
    if (part === '-') {
      sign = -sign;
      continue;
    }
    const form = part.includes(';') ? /^()(\(.+\))$/ : /^([^A-ZΩ]*?)[*× ]*([A-ZΩ].*)$/;
    const [factor, names] = expectForm(part, form, 'point M = A + 2/3 AB');
    const term = scene.list(names).length === 1 ? scene.one(names) : between(...scene.two(names));
    total = add(total, term, sign * (factor ? scene.scope.number(factor) : 1));
    sign = 1;
  }
  return total;
}

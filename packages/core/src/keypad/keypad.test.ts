import { checkAnswer } from '@cahier/maths/answers/check-answer';
import { createTypesetter } from '@cahier/richtext/typeset';
import fc from 'fast-check';
import { EMPTY_ENTRY, ENTRY_LIMITS } from './entry.ts';
import { layoutFor } from './layout.ts';
import { press, pressCode } from './press.ts';
import { entryTex, entryText } from './print-entry.ts';
import { typeText } from './type-text.ts';

const tapped = (keys) => entryText(keys.split(' ').reduce(press, EMPTY_ENTRY).tokens);
const typed = (text) => entryText(typeText(EMPTY_ENTRY, text).tokens);

describe('the on-screen keys', () => {
  it.each([
    ['-', '-'],
    ['- 6', '-6'],
    ['- 3 fraction 4', '-3/4'],
    ['- 0 , 5', '-0,5'],
    ['fraction 1 right 2 right x', '(1/2)x'],
    ['1 + 2 x fraction x - 1', '1+(2x)/(x-1)'],
    ['( x + 1 ) fraction 2', '(x+1)/2'],
    ['e power 2 x + 1', 'e^(2x+1)'],
    ['x power 2 right + 1', 'x^2+1'],
    ['2 power 3 right 5', '2^(3)5'],
    ['] - ln 5 fraction 2 ; + ∞ [', ']-(ln5)/2;+∞['],
    ['( 1 fraction 2 ; root 3 )', '(1/2;√(3))'],
    ['x = 1 fraction 2 ou x = 3', 'x=1/2 ou x=3'],
  ])('turn %s into %s', (keys, text) => expect(tapped(keys)).toBe(text));

  it.each([
    ['3 fraction erase', '3'],
    ['x power erase', 'x'],
    ['1 fraction 2 right erase erase 3', '1/3'],
    ['root 2 left erase', '2'],
    ['1 fraction 2 left left left erase', '1/2'],
  ])('erase %s down to %s', (keys, text) => expect(tapped(keys)).toBe(text));

  it('space out Python’s keywords and stack nothing', () => {
    expect(['abs', '(', 'u', ')', 'and', 'n'].reduce(pressCode, EMPTY_ENTRY).tokens.join('')).toBe('abs(u) and n');
  });
});

describe('a physical keyboard', () => {
  it.each([
    ['expression', '1/2+x'],
    ['expression', 'x^2+1'],
    ['expression', 'x² − 3x'],
    ['expression', 'e^(2x+1)(x-1)'],
    ['expression', 'e^-x*3'],
    ['expression', '(x+1)/(x-2)^2'],
    ['expression', '1/x^2-1/x'],
    ['expression', '|x^2-1|+2'],
    ['expression', 'abs(x-1)x'],
    ['expression', '2sqrt(x)/3'],
    ['expression', 'ln(x)/x+cos(pi x)'],
    ['expression', '-x e^(x/2)'],
    ['number', '12 500.5'],
    ['number', '1/2/4'],
    ['number', '3×10⁻²'],
    ['interval', ']-inf;1/2] U [3;+infini['],
    ['set', '{-1/3 ; 2^3}'],
  ])('keeps the meaning of the %s %s', (kind, expected) => {
    expect(checkAnswer({ kind, expected }, typed(expected))).toEqual({ verdict: 'correct' });
  });

  it('reads a circumflex that landed on a vowel as a power', () => expect(typed('eâ')).toBe('e^a'));

  it('never drops a symbol that it does not know', () => {
    expect(checkAnswer({ kind: 'number', expected: '3' }, typed('±3')).verdict).not.toBe('correct');
    expect(checkAnswer({ kind: 'number', expected: '34' }, typed('3:4')).verdict).not.toBe('correct');
    expect(checkAnswer({ kind: 'number', expected: '2' }, typed('2½')).verdict).not.toBe('correct');
  });

  it('stops at the limit of a line', () => {
    expect(typeText(EMPTY_ENTRY, '1+'.repeat(5000)).tokens).toHaveLength(ENTRY_LIMITS.tokens);
  });
});

describe('the layout', () => {
  const mainKeys = (spec, more = {}, code = '') => layoutFor({ spec, mistakes: [], ...more }, code).main.flat();

  it('always offers a negative fraction and a decimal comma', () => {
    expect(mainKeys({ kind: 'number', expected: '2' })).toEqual(expect.arrayContaining(['-', 'fraction', ',']));
  });

  it('puts all that an inequality needs on the first page, once each', () => {
    const keys = mainKeys({ kind: 'interval', expected: ']-ln(5)/2;+inf[' }, { start: 'e^(-2t) < 5' });
    expect(keys).toEqual(expect.arrayContaining(['t', 'ln', 'e', '<', '>', '[', ']', ';', '∞']));
    expect(new Set(keys).size).toBe(keys.length);
  });

  it('offers the listing’s other names beside the one that is wanted', () => {
    expect(mainKeys({ kind: 'python', expected: '2*u' }, {}, 'u = 1\nrang = 0')).toEqual(
      expect.arrayContaining(['u', 'rang', '*']),
    );
  });
});

it('draws an unsupported pasted symbol as a question mark', () => {
  expect(entryTex(typeText(EMPTY_ENTRY, '2§').tokens)).toBe('2\\text{?}');
});

it('can draw whatever is pressed or pasted, and erase it all', () => {
  const typeset = createTypesetter();
  const keys = Object.values(layoutFor({ spec: { kind: 'number', expected: '1' }, mistakes: [] })).flat(2);
  const key = fc.oneof(
    fc.constantFrom(...keys),
    fc.constantFrom('left', 'right', 'erase', 'fraction', 'power', 'index'),
  );
  const property = fc.property(
    fc.string({ unit: fc.oneof(fc.string({ maxLength: 1 }), fc.constantFrom('é', 'α', '½', '°')) }),
    fc.array(key, { maxLength: 25 }),
    (pasted, pressed) => {
      let entry = pressed.reduce(press, typeText(EMPTY_ENTRY, pasted));
      expect(typeset(entryTex(entry.tokens, entry.caret))).toMatchObject({ ok: true });
      for (let presses = 0; presses < 300; presses++)
        entry = press(entry.caret > 0 ? entry : { ...entry, caret: entry.tokens.length }, 'erase');
      expect(entry).toEqual(EMPTY_ENTRY);
    },
  );
  fc.assert(property, { seed: 27, numRuns: 300 });
});

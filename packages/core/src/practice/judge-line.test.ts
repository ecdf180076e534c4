import { judgeLine } from './judge-line.ts';

const field = (kind, expected, { start, mistakes = [], ...options } = {}) => ({
  spec: { kind, expected, ...options },
  start,
  mistakes: mistakes.map((given) => ({ given, explanation: '' })),
});

/** Judges each line in turn, as the paper does. */
function remarks(asked, ...lines) {
  const sound = [];
  return lines.map((line) => {
    const remark = judgeLine(asked, sound, line);
    if (remark.status === 'follows') sound.push(line);
    return remark;
  });
}
const statuses = (...given) => remarks(...given).map(({ status }) => status);

describe('a final answer', () => {
  const asked = field('number', '3/4', { form: 'irreducible', mistakes: ['1/4', '4/3'] });

  it('costs nothing when it is unreadable or in the wrong form', () => {
    expect(statuses(asked, '3/', '6/8', '3/4')).toEqual(['again', 'again', 'right']);
  });

  it('is matched to a known mistake by value, whatever its form', () => {
    expect(remarks(asked, '8/6', '2').map(({ status, knownMistake }) => [status, knownMistake])).toEqual([
      ['wrong', 1],
      ['wrong', undefined],
    ]);
  });
});

describe('working', () => {
  const threshold = field('interval', ']-ln(5)/2;+inf[', { start: 'e^(-2x)<5' });

  it('names the mistake, then goes on from the last sound line', () => {
    expect(remarks(threshold, '-2x<ln5', 'x<-(ln5)/2', 'x>-(ln5)/2')).toMatchObject([
      { status: 'follows' },
      { status: 'wrong', mistake: { code: 'inequalityNotFlipped' } },
      { status: 'right' },
    ]);
  });

  it('is optional', () => expect(statuses(threshold, ']0;1[', ']-(ln5)/2;+∞[')).toEqual(['wrong', 'right']));

  it('ticks a calculation until it has the form asked for', () => {
    const square = field('expression', 'x^2+6x+9', { form: 'expanded', start: '(x+3)^2' });
    expect(statuses(square, 'x^2+9', '(x+3)(x+3)', '=x^2+3x+3x+9', '=x^2+6x+9')).toEqual([
      'wrong',
      'follows',
      'follows',
      'right',
    ]);
  });

  it('waits for the solution set before holding a forbidden value against the student', () => {
    const quotient = field('set', '{-4}', { start: '(x^2-16)/(x-4)=0' });
    expect(remarks(quotient, 'x=4 ou x=-4', '{-4;4}', '{-4}')).toMatchObject([
      { status: 'follows', needsConclusion: true },
      { status: 'wrong', mistake: { code: 'forbiddenValue' } },
      { status: 'right' },
    ]);
  });

  it('does not take the right side of an equation for the answer', () => {
    const equation = field('number', '4', { form: 'calculated', start: '3x-4=x+4' });
    expect(statuses(equation, '2x=4', '2x-4=4', '2x=8', '5', 'x=4')).toEqual([
      'wrong',
      'follows',
      'follows',
      'wrong',
      'right',
    ]);
  });

  it('hands back a rounded value where the exact one is asked', () => {
    expect(statuses(field('number', '2sqrt(3)', { form: 'radical', start: 'sqrt(12)' }), '3,46')).toEqual(['again']);
  });

  it('follows a derivative', () => {
    const derivative = field('expression', '(x+1)e^x', { form: 'factored', start: "(x e^x)'" });
    expect(statuses(derivative, 'e^x', 'e^x+xe^x', '(x+1)e^x')).toEqual(['wrong', 'follows', 'right']);
  });
});

import { judges } from '../../../test/cases.ts';

const interval = (expected: string, options = {}) => ({ kind: 'interval' as const, expected, ...options });
const set = (expected: string, options = {}) => ({ kind: 'set' as const, expected, ...options });

describe('intervals', () => {
  judges(interval(']-inf;-1] U [3;+inf['), {
    correct: [
      '[3;+∞[∪]-∞;-1]',
      'x≤-1 ou x≥3',
      'ℝ\\]-1;3[',
      'S = ]-oo ; -1] u [3 ; +oo[',
      'x∈]-∞;-1] ou x∈[3;+∞[',
      ']-∞;-1]∪[3;∞[',
    ],
    wrongForm: ['|x-1|≥2', '(x+1)(x-3)>=0', '[-∞;-1]∪[3;+∞]'],
    incorrect: ['x≤-1 et x≥3', ']-∞;-1[∪[3;+∞[', '[-1;3]', '3≤x≤-1', '{-1;3}'],
    unreadable: [']-1;-∞]∪[3;+∞[', '3', ']-∞;-1]∪', '(-∞;-1]'],
  });
  judges(interval('R\\{2}'), {
    correct: [']-∞;2[∪]2;+∞[', 'x≠2', 'ℝ-{2}', 'R privé de {2}', 'D_f = ℝ∖{2}', 'Df=IR\\{2}'],
    incorrect: ['R', 'R*'],
  });
  judges(interval(']0;+inf['), {
    correct: ['R+*', 'ℝ*+', 'ℝ⁺*', 'R_+^*', 'x>0', '0<t'],
    incorrect: ['R+', 'R-*', 'R*'],
  });
  judges(interval('∅'), { correct: ['{}', 'Ø', 'pas de solution', 'S=∅', 'Ensemble vide'], incorrect: ['{0}', 'R'] });
  judges(interval(']0;α]'), { correct: [']0;alpha]', '0<x≤α'], incorrect: [']0;α[', '[α;+∞[', ']0;0,37]'] });
  judges(interval(']1,4;1,5['), { correct: ['1,4<α<1,5'] });
  judges(interval('{2}'), { correct: ['[2;2]', 'x=2'], incorrect: [']2;2['] });
  judges(interval('[1;2] U {5}'), { correct: ['{5}∪[1;2]', '1≤x≤2 ou x=5'], incorrect: ['[1;2]', '[1;5]'] });
  judges(interval('[-√2;√2]'), {
    correct: ['-√2≤x≤√2', '[-2/√2;2^0,5]'],
    wrongForm: ['[-1,41;1,41]', 'x²≤2'],
    incorrect: ['[-1;1]', ']-1,41;1,41['],
  });
  judges(interval('[0,4213;0,5787]', { round: 2 }), {
    correct: ['[0,42;0,58]'],
    wrongForm: ['[0,4213;0,5787]'],
    incorrect: ['[0,42;0,57]'],
  });
  judges(interval('[2;3]', { form: 'calculated' }), {
    correct: ['[2;3]'],
    wrongForm: ['[1;3]∩[2;5]', '[1+1;3]', '[2;2,5]∪[2,5;3]'],
  });
  judges(interval('[1,41;1,42]'), { incorrect: ['[1,41;1,43]', '[1,42;1,43]'] });
  judges(interval(']-inf;3['), { correct: ['-∞<x<3'], wrongForm: ['2x<6', '-x>-3'] });
});

describe('finite sets', () => {
  judges(set('{-√3;√3}'), {
    correct: [
      '±√3',
      'x=±√3',
      'S={±√3}',
      '√3;-√3',
      'x1=-√3 et x2=√3',
      'x₁ = √3 ; x₂ = −√3',
      '{√3}∪{-√3}',
      '{3/√3;-√12/2;√3}',
      'x=√3 OU x=-√3',
    ],
    wrongForm: ['{-1,73;1,73}', 'x²=3'],
    incorrect: ['√3', '[-√3;√3]', '{-√3;0;√3}', '∅', '{-3;3}', '(-√3;√3)'],
  });
  judges(set('{1;2}'), { unreadable: ['{1,2}', '{1, 2}', '{1;2', '{1;}'], incorrect: ['{1,3}'] });
  judges(set('{1,5}'), { correct: ['3/2', 'x=1,5', '{1.5}'], incorrect: ['{1;5}'] });
  judges(set('{}'), {
    correct: ['∅', 'Aucune solution.', "il n'y a pas de solution"],
    incorrect: ['0', '{0}', '{√(-1)}'],
    wrongForm: ['x²=-1'],
    unreadable: ['{∅}'],
  });
  judges(set('R'), { correct: [']-∞;+∞[', 'S=ℝ'], incorrect: ['{0}'] });
  judges(set('{(1;2);(2;1)}'), { correct: ['(2;1) et (1;2)', 'A(1;2) ; B(2;1)'], incorrect: ['{1;2}', '{(1;2)}'] });
  judges(set('{(1;2)}'), { correct: ['S={(1;2)}', '(1;2)', 'x=1 et y=2'], incorrect: ['(2;1)'] });
  judges(set('{-π/3;π/3}', { form: 'calculated' }), { correct: ['{pi/3;-pi/3}'], wrongForm: ['{π-2π/3;-π/3}'] });
});

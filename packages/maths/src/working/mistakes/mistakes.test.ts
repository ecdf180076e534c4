import { checkWorking } from '../check-working.ts';

function mistakeOf(before: string, after: string) {
  const line = checkWorking({ lines: [before, after], final: true }).lines[1];
  return line?.status === 'wrong' ? line.mistake : line;
}

it.each([
  ['squareOfSum', '(x+3)²-1', 'x²+8'],
  ['squareOfSum', '(x-3)²=16', 'x²-9=16'],
  ['squareOfDifference', '(x-3)²', 'x²-6x-9'],
  ['signBeforeBracket', '5x-(2x-3)', '3x-3'],
  ['signBeforeBracket', '7-2(x+1)=x', '7-2x+2=x'],
  ['signBeforeBracket', 'x²-(x+1)(x+2)', '3x+2'],
  ['signBeforeBracket', '1-(x+2)/3', '(3-x+2)/3'],
  ['partialDistribution', '3(x+4)', '3x+4'],
  ['partialDistribution', '3(x+4)=18', '3x+4=18'],
  ['productOfSums', '(x+2)(x-5)', 'x²-10'],
  ['unlikeTerms', '2x+3', '5x'],
  ['operationOrder', '2+3×4', '20'],
  ['sumOfFractions', '1/2+2/3', '3/5'],
  ['cancelledTerm', '(2x+3)/2', 'x+3'],
  ['cancelledTerm', '(x+3)/(x+5)', '3/5'],
  ['splitDenominator', '1/(x+2)', '1/x+1/2'],
  ['divisionByFraction', '(2/3)/(5/7)', '10/21'],
  ['productOfPowers', '2³×2^4', '2^12'],
  ['quotientOfPowers', 'x^6/x²', 'x³'],
  ['powerOfPower', '(x³)²', 'x^5'],
  ['powerOfProduct', '(3x)²', '3x²'],
  ['powerOfProduct', '(3x+1)²', '3x²+6x+1'],
  ['signOfSquare', '(-3)²+1', '-8'],
  ['negativeExponent', '2^-3', '-8'],
  ['rootOfSum', '√(x²+9)', 'x+3'],
  ['rootOfSum', '√2+√3', '√5'],
  ['rootOfSquare', '√((x-1)²)', 'x-1'],
  ['expOfSum', 'e^x+e^(2x)', 'e^(3x)'],
  ['productOfExps', 'e^2×e^x', 'e^(2x)'],
  ['quotientOfExps', 'e^(6x)/e^(2x)', 'e³'],
  ['lnOfSum', 'ln(x)+ln(2)=ln(10)', 'x+2=10'],
  ['lnOfProduct', 'ln(3x)', 'ln3×ln x'],
  ['lnOfQuotient', 'ln(6)/ln(2)', 'ln 3'],
  ['lnOfPower', '(ln x)²', '2ln x'],
  ['derivativeOfProduct', "(x²e^x+x)'", '2xe^x+1'],
  ['derivativeOfQuotient', "(x/(x+1))'", '-1/(x+1)²'],
  ['innerDerivative', "(xe^(-2x))'", '(1+x)e^(-2x)'],
  ['innerDerivative', "((3x+1)^4)'", '4(3x+1)³'],
  ['derivativeOfPower', "(x³)'", '3x³'],
  ['derivativeOfConstant', "(x²+5)'", '2x+5'],
  ['derivativeOfCosine', "(cos x)'", 'sin x'],
  ['inequalityFlipped', '2x<-6', 'x>-3'],
  ['productNotZero', 'x(x+1)=6', 'x=6 ou x+1=6'],
  ['oppositeSign', '(x-1)(x-4)<0', ']-∞;1[∪]4;+∞['],
  ['andOrConfused', 'x²>4', 'x<-2 et x>2'],
])('names %s in %s → %s', (code, before, after) => expect(mistakeOf(before, after)).toMatchObject({ code }));

it.each([
  ['-3x≥12', 'x≥-4', { code: 'inequalityNotFlipped', divisor: '-3' }],
  ['1-2x<7', 'S=]-∞;-3[', { code: 'inequalityNotFlipped', divisor: '-2' }],
  ['0,8^n<0,1', 'n<ln(0,1)/ln(0,8)', { code: 'inequalityNotFlipped', divisor: '\\ln{\\left(0{,}8\\right)}' }],
  ['3/(x-1)<1', '3<x-1', { code: 'factorOfUnknownSign', factor: 'x - 1' }],
  ['x²<2x', 'x<2', { code: 'factorOfUnknownSign', factor: 'x' }],
  ['4x-5=7', '4x=2', { code: 'movedTermSign', term: '-5' }],
  ['5x=2x+9', '7x=9', { code: 'movedTermSign', term: '2 x' }],
  ['3x=12', 'x=9', { code: 'coefficientNotDivided', coefficient: '3' }],
  ['x²=5x', 'x=5', { code: 'rootLostByDividing', divisor: 'x', value: '0' }],
  ['(x-1)(x+2)=3(x-1)²', 'x+2=3(x-1)', { code: 'rootLostByDividing', divisor: 'x - 1', value: '1' }],
  ['x²=5', 'x=√5', { code: 'negativeRootLost', value: '-\\sqrt{5}' }],
  ['|x-2|=3', 'x-2=3', { code: 'absoluteValueCaseLost', value: '-1' }],
  ['ln(x²)=0', '2ln(x)=0', { code: 'domainNarrowed', value: '-1' }],
  ['√(x+2)=x', 'x+2=x²', { code: 'solutionAddedBySquaring', value: '-1' }],
  ['(x²-4)/(x-2)=0', 'S={-2;2}', { code: 'forbiddenValue', value: '2' }],
  ['ln(x)=3', 'x=3', { code: 'functionDropped', part: '\\ln{\\left(x\\right)}' }],
  ['2x≤1', ']-∞;1/2[', { code: 'wrongBound', value: '0{,}5', belongs: true }],
  ['x²-3x-4=0', 'Δ=9-16', { code: 'wrongDiscriminant', a: '1', b: '-3', c: '-4' }],
  ['x²-3x-4=0', 'x1=-4', { code: 'notARoot', value: '-4' }],
  ['(x+1)(x+2)', 'x²+4x+2', { code: 'differentValue', at: 'x = 1', before: '6', after: '7' }],
  ['7×8', '54', { code: 'differentValue', before: '56', after: '54' }],
  ['√2', '1,414', { code: 'differentValue', before: '\\approx 1{,}414214', after: '1{,}414' }],
  ['2-2', '1/0', { code: 'undefinedValue' }],
  ['x²=-9', 'S={-3;3}', { code: 'solutionAdded', at: 'x = -3', start: 'x^{2} = -9' }],
  ['7x=56', 'x=7', { code: 'solutionAdded', at: 'x = 7', start: '7 x = 56' }],
  ['x²-3x+2=0', 'x=1', { code: 'solutionLost', at: 'x = 2', start: 'x^{2} - 3 x + 2 = 0' }],
])('explains %s → %s', (before, after, mistake) => expect(mistakeOf(before, after)).toEqual(mistake));

it('does not quote the start after the first line', () => {
  const { lines } = checkWorking({ lines: ['7x+1=57', '7x=56', 'x=7'], final: true });
  expect(lines[2]).toEqual({ status: 'wrong', mistake: { code: 'solutionAdded', at: 'x = 7' } });
});

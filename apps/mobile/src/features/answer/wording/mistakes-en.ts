import type { Wording } from '@cahier/core/practice/wording';
import type { Mistake } from '@cahier/maths/working/results';

const about =
  (rule: string) =>
  ({ part }: { part: string }) =>
    `Look at $${part}$. ${rule}`;

export const mistakesEn: Wording<Mistake> = {
  squareOfSum: about('There is a middle term, as in $(a + b)^2 = a^2 + 2ab + b^2$.'),
  squareOfDifference: about('Mind the signs in $(a - b)^2 = a^2 - 2ab + b^2$.'),
  signBeforeBracket: about('A minus before a bracket changes the sign of every term in it.'),
  partialDistribution: about('The factor multiplies each term, as in $k(a + b) = ka + kb$.'),
  productOfSums: about('Each term of the first bracket multiplies each term of the second.'),
  unlikeTerms: about('Only like terms can be collected.'),
  operationOrder: about('Multiplication comes before addition.'),
  sumOfFractions: about('To add fractions, give them the same denominator.'),
  cancelledTerm: about('A common factor cancels. A term of a sum does not.'),
  splitDenominator: about('A denominator cannot be split in two.'),
  divisionByFraction: about('Dividing by a fraction is multiplying by its reciprocal.'),
  productOfPowers: about('The exponents add, so $a^n \\times a^p = a^{n+p}$.'),
  quotientOfPowers: about('The exponents subtract, so $\\frac{a^n}{a^p} = a^{n-p}$.'),
  powerOfPower: about('The exponents multiply, so $(a^n)^p = a^{np}$.'),
  powerOfProduct: about('The exponent goes to each factor, so $(ab)^n = a^n b^n$.'),
  signOfSquare: about('Check what is squared. $(-3)^2 = 9$, but $-3^2 = -9$.'),
  negativeExponent: about('A negative exponent gives a reciprocal, $a^{-n} = \\frac{1}{a^n}$.'),
  rootOfSum: about('The root of a sum is not the sum of the roots.'),
  rootOfSquare: about('A square root is never negative, so $\\sqrt{a^2} = |a|$.'),
  expOfSum: about('The exponential turns a sum into a product, $\\e^{a+b} = \\e^a \\times \\e^b$.'),
  productOfExps: about('The exponents add, so $\\e^a \\times \\e^b = \\e^{a+b}$.'),
  quotientOfExps: about('The exponents subtract, so $\\frac{\\e^a}{\\e^b} = \\e^{a-b}$.'),
  lnOfSum: about('$\\ln(a + b)$ does not split. The rule is $\\ln(ab) = \\ln a + \\ln b$.'),
  lnOfProduct: about('The logarithm turns a product into a sum, $\\ln(ab) = \\ln a + \\ln b$.'),
  lnOfQuotient: about('The logarithm turns a quotient into a difference, $\\ln\\frac{a}{b} = \\ln a - \\ln b$.'),
  lnOfPower: about('The exponent comes to the front, $\\ln(a^n) = n \\ln a$.'),
  derivativeOfProduct: about("It is a product, so $(uv)' = u'v + uv'$."),
  derivativeOfQuotient: about("It is a quotient, so $\\left(\\frac{u}{v}\\right)' = \\frac{u'v - uv'}{v^2}$."),
  innerDerivative: about("The factor $u'$, the derivative of the inside, is missing."),
  derivativeOfPower: about('The derivative of $x^n$ is $nx^{n-1}$.'),
  derivativeOfConstant: about('The derivative of a constant is zero.'),
  derivativeOfCosine: about("Mind the sign, since $\\cos' = -\\sin$ and $\\sin' = \\cos$."),
  inequalityNotFlipped: ({ divisor }) =>
    `You divided by $${divisor}$, a negative number. Check which way the inequality faces.`,
  inequalityFlipped: 'The inequality turned round. Only multiplying or dividing by a negative number does that.',
  factorOfUnknownSign: ({ factor }) =>
    `The sign of $${factor}$ can change, so you cannot multiply or divide by it. Bring everything to one side.`,
  movedTermSign: ({ term }) => `The term $${term}$ changed sides. Check its sign.`,
  coefficientNotDivided: ({ coefficient }) =>
    `The unknown is multiplied by $${coefficient}$. Divide both sides by that number.`,
  rootLostByDividing: ({ divisor }) =>
    `You divided by $${divisor}$, which can be zero, and lost a solution. Factor instead.`,
  negativeRootLost: 'Opposite numbers have the same square, so a case is missing.',
  absoluteValueCaseLost: 'Opposite numbers have the same absolute value, so a case is missing.',
  domainNarrowed: ({ value }) => `This line is no longer defined at $${value}$, which was a solution.`,
  solutionAddedBySquaring: ({ value }) => `Squaring can add solutions. Try $${value}$ in the first line.`,
  forbiddenValue: ({ value }) => `$${value}$ is not allowed. Check where the first line is defined.`,
  productNotZero: 'That rule only holds for a product equal to zero.',
  functionDropped: ({ part }) => `To undo $${part}$, apply the same operation to both sides.`,
  wrongBound: ({ value }) => `Check whether the bound $${value}$ is a solution.`,
  oppositeSign: 'You kept the intervals where the sign is the opposite of the one asked for.',
  andOrConfused: 'Check whether both conditions must hold (“et”) or at least one (“ou”).',
  wrongDiscriminant: ({ a, b, c }) =>
    `Work out $\\Delta = b^2 - 4ac$ again with $a = ${a}$, $b = ${b}$ and $c = ${c}$.`,
  notARoot: ({ value }) => `$${value}$ is not a root. Substitute it to see.`,
  falseStatement: ({ at }) => (at ? `This statement is false at $${at}$.` : 'This statement is false.'),
  differentValue: ({ at, before, after }) =>
    at
      ? `At $${at}$, the value should be $${before}$, but your line gives $${after}$.`
      : 'This line does not have the right value. Go over the calculation.',
  undefinedValue: 'This has no value. Check the denominators, roots and logarithms.',
  solutionLost: ({ at, start }) =>
    start
      ? `At $${at}$, your line is false, although $${start}$ holds.`
      : `At $${at}$, the line before is true and yours is not.`,
  solutionAdded: ({ at, start }) =>
    start
      ? `At $${at}$, your line is true, but $${start}$ is not.`
      : `At $${at}$, your line is true and the one before is not.`,
};

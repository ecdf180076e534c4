import type { Mistake } from '@cahier/maths/working/results';
import type { Wording } from './wording.ts';

/** Points at the piece of the line before, then recalls the rule. */
const about =
  (rule: string) =>
  ({ part }: { part: string }) =>
    `Regarde $${part}$. ${rule}`;

export const mistakesFr: Wording<Mistake> = {
  squareOfSum: about('Il y a un double produit : $(a + b)^2 = a^2 + 2ab + b^2$.'),
  squareOfDifference: about('Attention aux signes : $(a - b)^2 = a^2 - 2ab + b^2$.'),
  signBeforeBracket: about('Un signe moins devant une parenthèse change le signe de tous ses termes.'),
  partialDistribution: about('Le facteur multiplie chaque terme : $k(a + b) = ka + kb$.'),
  productOfSums: about('Chaque terme de la première parenthèse multiplie chaque terme de la seconde.'),
  unlikeTerms: about('On ne regroupe que des termes de même nature.'),
  operationOrder: about('La multiplication passe avant l’addition.'),
  sumOfFractions: about('Pour additionner des fractions, mets-les au même dénominateur.'),
  cancelledTerm: about('On simplifie par un facteur commun, jamais par un terme d’une somme.'),
  splitDenominator: about('Un dénominateur ne se coupe pas en deux.'),
  divisionByFraction: about('Diviser par une fraction, c’est multiplier par son inverse.'),
  productOfPowers: about('Les exposants s’ajoutent : $a^n \\times a^p = a^{n+p}$.'),
  quotientOfPowers: about('Les exposants se soustraient : $\\frac{a^n}{a^p} = a^{n-p}$.'),
  powerOfPower: about('Les exposants se multiplient : $(a^n)^p = a^{np}$.'),
  powerOfProduct: about('L’exposant porte sur chaque facteur : $(ab)^n = a^n b^n$.'),
  signOfSquare: about('Sur quoi porte le carré ? $(-3)^2 = 9$, mais $-3^2 = -9$.'),
  negativeExponent: about('Un exposant négatif donne un inverse : $a^{-n} = \\frac{1}{a^n}$.'),
  rootOfSum: about('La racine d’une somme n’est pas la somme des racines.'),
  rootOfSquare: about('Une racine carrée est positive : $\\sqrt{a^2} = |a|$.'),
  expOfSum: about('L’exponentielle change une somme en produit : $\\e^{a+b} = \\e^a \\times \\e^b$.'),
  productOfExps: about('Les exposants s’ajoutent : $\\e^a \\times \\e^b = \\e^{a+b}$.'),
  quotientOfExps: about('Les exposants se soustraient : $\\frac{\\e^a}{\\e^b} = \\e^{a-b}$.'),
  lnOfSum: about('$\\ln(a + b)$ ne se sépare pas. La règle est $\\ln(ab) = \\ln a + \\ln b$.'),
  lnOfProduct: about('Le logarithme change un produit en somme : $\\ln(ab) = \\ln a + \\ln b$.'),
  lnOfQuotient: about('Le logarithme change un quotient en différence : $\\ln\\frac{a}{b} = \\ln a - \\ln b$.'),
  lnOfPower: about('L’exposant passe devant : $\\ln(a^n) = n \\ln a$.'),
  derivativeOfProduct: about("C’est un produit : $(uv)' = u'v + uv'$."),
  derivativeOfQuotient: about("C’est un quotient : $\\left(\\frac{u}{v}\\right)' = \\frac{u'v - uv'}{v^2}$."),
  innerDerivative: about("Il manque le facteur $u'$, la dérivée de ce qui est à l’intérieur."),
  derivativeOfPower: about('La dérivée de $x^n$ est $nx^{n-1}$.'),
  derivativeOfConstant: about('La dérivée d’une constante est nulle.'),
  derivativeOfCosine: about("Attention au signe : $\\cos' = -\\sin$ et $\\sin' = \\cos$."),
  inequalityNotFlipped: ({ divisor }) =>
    `Tu as divisé par $${divisor}$, un nombre négatif. Que devient le sens de l’inégalité ?`,
  inequalityFlipped: 'Le sens de l’inégalité a changé. As-tu multiplié ou divisé par un nombre négatif ?',
  factorOfUnknownSign: ({ factor }) =>
    `Le signe de $${factor}$ peut changer : tu ne peux pas multiplier ou diviser par lui. Ramène tout du même côté.`,
  movedTermSign: ({ term }) => `Le terme $${term}$ a changé de côté. Que devient son signe ?`,
  coefficientNotDivided: ({ coefficient }) =>
    `L’inconnue est multipliée par $${coefficient}$ : divise les deux côtés par ce nombre.`,
  rootLostByDividing: ({ divisor }) =>
    `Tu as divisé par $${divisor}$, qui peut être nul : une solution a disparu. Factorise plutôt.`,
  negativeRootLost: 'Deux nombres opposés ont le même carré : il manque un cas.',
  absoluteValueCaseLost: 'Deux nombres opposés ont la même valeur absolue : il manque un cas.',
  domainNarrowed: ({ value }) => `Cette ligne n’est plus définie en $${value}$, qui était une solution.`,
  solutionAddedBySquaring: ({ value }) =>
    `Élever au carré peut ajouter des solutions. Essaie $${value}$ dans la ligne de départ.`,
  forbiddenValue: ({ value }) => `$${value}$ est une valeur interdite : regarde où la ligne de départ est définie.`,
  productNotZero: 'Cette règle ne vaut que pour un produit égal à zéro.',
  functionDropped: ({ part }) => `Pour simplifier $${part}$, applique la même opération aux deux côtés.`,
  wrongBound: ({ value }) => `Regarde la borne $${value}$ : est-elle une solution ?`,
  oppositeSign: 'Tu as gardé les intervalles où le signe est l’opposé de celui qu’on cherche.',
  andOrConfused: 'Faut-il les deux conditions à la fois (« et »), ou au moins l’une des deux (« ou ») ?',
  wrongDiscriminant: ({ a, b, c }) => `Recalcule $\\Delta = b^2 - 4ac$ avec $a = ${a}$, $b = ${b}$ et $c = ${c}$.`,
  notARoot: ({ value }) => `$${value}$ n’est pas une racine : remplace pour vérifier.`,
  falseStatement: ({ at }) => (at ? `Cette affirmation est fausse pour $${at}$.` : 'Cette affirmation est fausse.'),
  differentValue: ({ at, before, after }) =>
    at
      ? `Pour $${at}$, on doit trouver $${before}$, mais ta ligne donne $${after}$.`
      : 'Cette ligne n’a pas la bonne valeur. Reprends le calcul.',
  undefinedValue: 'Ce calcul n’existe pas : vérifie les dénominateurs, les racines et les logarithmes.',
  solutionLost: ({ at, start }) =>
    start
      ? `Pour $${at}$, on a bien $${start}$, mais ta ligne est fausse.`
      : `Pour $${at}$, la ligne d’avant est vraie, mais pas la tienne.`,
  solutionAdded: ({ at, start }) =>
    start
      ? `Pour $${at}$, ta ligne est vraie, mais on n’a pas $${start}$.`
      : `Pour $${at}$, ta ligne est vraie, mais pas celle d’avant.`,
};

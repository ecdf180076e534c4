import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { type Bracketed, hasScripts, isBracketed, type Term, termsOf } from './brackets.ts';
import { symbolOf, unwrap } from './nodes.ts';
import { ACCENT_WORDS, EXPONENT_WORDS, FRACTION_WORDS, FUNCTION_WORDS, SYMBOL_WORDS } from './vocabulary.ts';

/** Letters that name a function at the lycée: `f(x)` is « f de x », while `a(x+1)` is a product. */
const FUNCTION_LETTER = /^([fghuvwpdA-Z]|phi|sigma)( prime| seconde| indice .*)?$/;
const OPERATOR = new RegExp(`^(${[...FUNCTION_WORDS.values(), 'somme', 'produit', 'intégrale'].join('|')})`);

/** Reads a formula aloud as a French teacher would. */
export function speak(root: MmlNode): string {
  return say(root)
    .replace(/\s+/g, ' ')
    .replace(/ ([,.])/g, '$1')
    .replace(/,+(?= ?(?:[,.;]|$))/g, '')
    .replace(/à (?=intervalle|ensemble)/g, 'à l’')
    .trim();
}

function say(node: MmlNode | undefined): string {
  return node ? sayTerms(termsOf([node])) : '';
}

function sayTerms(terms: Term[]): string {
  const words: string[] = [];
  for (const [index, term] of terms.entries()) {
    const previous = terms[index - 1];
    const before = previous && isOperand(previous) ? (words.at(-1) ?? '') : '';
    const followsOperator =
      kindOf(previous) !== 'mtext' && kindOf(previous) !== 'mfrac' && isOperator(previous, words.at(-1));
    if (isBracketed(term)) {
      const condition = term.open === '(' ? /^[Pp] indice (\D.*)/.exec(before)?.[1] : undefined;
      if (condition) words.splice(-1, 1, `P de ${sayTerms(term.terms)} sachant ${condition}`);
      else words.push(sayScripts(sayBracketed(term, before, followsOperator), term.closer));
    } else if (kindOf(previous) === 'mn' && kindOf(term) === 'mn') {
      // Groups of digits are one number.
      words.push(`${words.pop()}${sayNode(term)}`);
    } else if (symbolOf(term) === '⋅' && before.includes('vecteur')) {
      words.push('scalaire');
    } else {
      if (followsOperator) words.push('de');
      words.push(sayNode(term));
    }
  }
  return words.join(' ');
}

function kindOf(term: Term | undefined): string | undefined {
  return term && (isBracketed(term) ? 'bracketed' : unwrap(term).kind);
}

function isOperand(term: Term): boolean {
  if (isBracketed(term)) return true;
  return kindOf(term) === 'mtext' ? symbolOf(term).length === 1 : kindOf(term) !== 'mo';
}

/** A function's name or a sign such as ∫, which « de » links to what follows. */
function isOperator(term: Term | undefined, spoken = ''): boolean {
  return term !== undefined && !isBracketed(term) && OPERATOR.test(spoken);
}

function sayBracketed({ open, close, terms }: Bracketed, before: string, followsOperator: boolean): string {
  const inside = sayTerms(terms);
  const of = followsOperator ? 'de ' : '';
  const bounds = inside.split(' ; ');
  const only = terms.length === 1 ? kindOf(terms[0]) : undefined;
  if (open === '|') return `${of}${only === 'mtable' ? 'déterminant' : 'valeur absolue'} de ${closed(inside)}`;
  if (open === '‖') return `${of}norme de ${inside}`;
  if (open === '⌊') return `${of}partie entière de ${closed(inside)}`;
  if (open === '{') return close ? `ensemble ${inside}` : `système : ${inside}`;
  if (open === '[' || open === ']') {
    if (bounds.length === 2)
      return `intervalle de ${bounds[0]} ${sayBound(bounds[0], open === '[')} à ${bounds[1]} ${sayBound(bounds[1], close === ']')}`;
    return /^[A-Z] ?[A-Z]$/.test(inside) ? `segment ${inside}` : `${of}crochet ${inside}, fin du crochet`;
  }
  if (open !== '(' || (only === 'mfrac' && inside.includes(' parmi '))) return inside;
  if (followsOperator) return `de ${closed(inside)}`;
  if (only === 'mtable' || bounds.length > 1) return `${before ? 'de ' : ''}coordonnées ${inside}`;
  if (FUNCTION_LETTER.test(before)) return `de ${closed(inside)}`;
  if (before) return `facteur de ${closed(inside)}`;
  return only && only !== 'mfrac' ? inside : `parenthèse ${inside}, fin de parenthèse`;
}

function sayBound(bound: string | undefined, included: boolean): string {
  if (bound?.endsWith('l’infini')) return '';
  return included ? 'inclus' : 'exclu';
}

/** A pause tells the listener where a part of several words ends. */
function closed(words: string): string {
  return words.includes(' ') && !words.endsWith(',') ? `${words},` : words;
}

function sayNode(wrapped: MmlNode): string {
  const blank = wrapped.attributes.getExplicit('data-blank');
  if (typeof blank === 'string') return `case ${blank}`;
  const node = unwrap(wrapped);
  const [first, second] = node.childNodes;
  switch (node.kind) {
    case 'mtext':
    case 'mn':
      return symbolOf(node);
    case 'mi':
    case 'mo':
      return saySymbol(symbolOf(node));
    case 'mfrac':
      return sayFraction(node);
    case 'msqrt':
      return `racine carrée de ${closed(say(first))}`;
    case 'mroot':
      return `racine ${say(second) === '3' ? 'cubique' : `${say(second)}-ième`} de ${closed(say(first))}`;
    case 'mtable':
      return node.childNodes.map((row) => sayTerms(termsOf(row.childNodes))).join(' ; ');
    case 'menclose':
      return node.attributes.get('notation') === 'box' ? say(first) : `${say(first)} barré`;
    case 'munder':
    case 'mover':
    case 'munderover':
      return ACCENT_WORDS.get(symbolOf(second))?.replace('#', () => say(first)) ?? sayLimits(say(first), node);
    default:
      return hasScripts(node) ? sayScripts(say(first), node) : sayTerms(termsOf(node.childNodes));
  }
}

function saySymbol(symbol: string): string {
  const spell = (character: string) => (SYMBOL_WORDS.has(character) ? ` ${SYMBOL_WORDS.get(character)} ` : character);
  return FUNCTION_WORDS.get(symbol) ?? [...symbol].map(spell).join('').trim();
}

function sayFraction(node: MmlNode): string {
  const [top = '', bottom = ''] = node.childNodes.map(say);
  if (Number(node.attributes.get('linethickness')) === 0) {
    return top.includes('tend vers') ? `${top} avec ${bottom}` : `${bottom} parmi ${closed(top)}`;
  }
  if (!`${top}${bottom}`.includes(' ')) return FRACTION_WORDS.get(`${top}/${bottom}`) ?? `${top} sur ${bottom}`;
  return `fraction ${closed(top)} sur ${closed(bottom)}`;
}

function scriptsOf({ kind, childNodes: [, first, second] }: MmlNode): { lower?: MmlNode; upper?: MmlNode } {
  return kind === 'msup' || kind === 'mover' ? { upper: first } : { lower: first, upper: second };
}

function sayScripts(base: string, node: MmlNode): string {
  if (!hasScripts(node)) return base;
  const { lower, upper } = scriptsOf(node);
  if (/^(limite|somme|produit|intégrale)$/.test(base) || (lower && base.endsWith('crochet'))) {
    return sayLimits(base, node);
  }
  const indexed = lower ? `${base} indice ${closed(say(lower))}` : base;
  if (!upper) return indexed;
  return `${indexed} ${EXPONENT_WORDS.get(symbolOf(upper)) ?? `puissance ${closed(say(upper))}`}`;
}

function sayLimits(base: string, node: MmlNode): string {
  const { lower, upper } = scriptsOf(node);
  if (base === 'limite') return `limite quand ${say(lower).replace(' ; ', ' avec ')}`;
  return lower && upper ? `${base} de ${say(lower)} à ${say(upper)}` : `${base}, ${say(lower ?? upper)},`;
}

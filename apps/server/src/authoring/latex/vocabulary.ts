import { fold } from '@cahier/core/text/fold';

const words = (list: string) => new Set(list.trim().split(/\s+/));
const table = (entries: Record<string, string>) =>
  new Map(Object.entries(entries).flatMap(([names, value]) => [...words(names)].map((name) => [name, value] as const)));

/** Combining characters. */
export const ACCENTS = table({ "'": '\u0301', '`': '\u0300', '^': '\u0302', '"': '\u0308', c: '\u0327' });

export const HEADINGS = table({ 'part chapter section': '##', 'subsection subsubsection paragraph': '###' });

/** What goes on each side of the last argument. */
export const WRAPPERS = table({
  'textbf underline fbox': '**',
  'emph textit textsl': '*',
  texttt: '`',
  'text textrm textsf textsc textnormal textup textcolor colorbox mbox up textsuperscript caption multicolumn multirow':
    '',
  'parbox makebox framebox fcolorbox raisebox scalebox resizebox url': '',
});

/** What goes on each side of the rest of the group. */
export const SWITCHES = table({ 'bf bfseries': '**', 'it itshape em': '*' });

export const CHARACTERS = new Map([
  ...table({
    '\\ newline': '\\\n',
    'par medskip bigskip smallskip newpage clearpage vspace': '\n\n',
    'quad qquad hfill hspace ; :': ' ',
    ',': '\u202F',
    og: '« ',
    fg: ' »',
    'ldots dots dotfill': '…',
    oe: 'œ',
    OE: 'Œ',
    i: 'i',
    euro: '€',
    degres: '°',
    no: 'n° ',
    ier: 'er',
    iere: 're',
    ieme: 'e',
    '%': '%',
    '&': '&',
    '{': '{',
    '}': '}',
    '#': '\\#',
    _: '\\_',
    $: '\\$',
  }),
  [' ', ' '],
]);

/** Page layout, which the app decides for itself. */
export const LAYOUT_COMMANDS = words(`
  documentclass usepackage maketitle tableofcontents pagestyle thispagestyle title author date label index newtheorem
  theoremstyle noindent indent centering raggedright setlength setcounter vfill pagebreak relax hline cline toprule
  midrule bottomrule rowcolor cellcolor color red blue green black tiny scriptsize footnotesize small normalsize large
  Large LARGE huge Huge normalfont - ! / rule arraybackslash xspace qed`);

/** Page settings that LaTeX changes with `\renewcommand`. */
export const LAYOUT_PARAMETER =
  /^(arraystretch|baselinestretch|(head|foot)rulewidth|label(item|enum)[iv]+|the((sub)*section|chapter|enum[iv]+))$/;

export const LAYOUT_ENVIRONMENTS = words(
  'document center flushleft flushright minipage multicols figure table quote framed',
);

export const DEFINING_COMMANDS = words('newcommand renewcommand providecommand DeclareMathOperator def');

const BOXES: [RegExp, string][] = [
  [/^def/, 'définition'],
  [/^(prop|ppt|cor(o|$)|lem|cons)/, 'propriété'],
  [/^(th|thm|theo.*)$/, 'théorème'],
  [/^meth/, 'méthode'],
  [/^(ex|ex[ae]mples?)$/, 'exemple'],
  [/^(rem|rq|rmq|nota|rappel)/, 'remarque'],
  [/^(proof|preuve|dem)/, 'démonstration'],
  [/^(attention|erreur)/, 'erreur'],
];

/** Teachers name their theorem boxes as they like: `thm`, `Theoreme`, `defi`, `prop*`. */
export function boxNamed(name: string): string | undefined {
  return BOXES.find(([pattern]) => pattern.test(fold(name).replace('*', '')))?.[1];
}

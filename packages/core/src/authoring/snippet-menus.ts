import type { Snippet } from './snippets.ts';

/** Titles are French, like the text that they insert. */
export type SnippetMenu = (Snippet & { title: string })[];

const tex = String.raw;

const menu = (kind: Snippet['kind'], texts: Record<string, string>): SnippetMenu =>
  Object.entries(texts).map(([title, text]) => ({ title, text, kind }));

export const FORMULA_SNIPPETS: SnippetMenu = [
  ...menu('inline', { 'Formule dans la phrase': '$‹x + 1›$' }),
  ...menu('block', { 'Formule centrée': '$$‹f(x) = x + 1›$$' }),
  ...menu('maths', {
    Fraction: tex`\dfrac{‹a›}{b}`,
    Racine: tex`\sqrt{‹x›}`,
    Puissance: '‹x›^{2}',
    Indice: 'u_{‹n+1›}',
    Exponentielle: tex`\e^{‹x›}`,
    Logarithme: tex`\ln(‹x›)`,
    Inégalité: tex`‹x› \leqslant 1`,
    Intervalle: tex`]‹0› ; +\infty[`,
    Appartenance: tex`‹x› \in \R`,
    Vecteur: tex`\vect{‹AB›}`,
    Coordonnées: tex`\begin{pmatrix} ‹x› \\ y \end{pmatrix}`,
    Système: tex`\begin{cases} ‹x + y = 3› \\ x - y = 1 \end{cases}`,
    Limite: tex`\lim\limits_{x \to +\infty} ‹f(x)›`,
    Intégrale: tex`\displaystyle\int_{a}^{b} ‹f(x)› \,\mathrm{d}x`,
    Somme: tex`\displaystyle\sum_{k=0}^{n} ‹u_k›`,
    'Coefficient binomial': tex`\dbinom{‹n›}{k}`,
    'Événement contraire': tex`\overline{‹A›}`,
  }),
];

const BOXES = [
  'Définition',
  'Propriété',
  'Théorème',
  'Méthode',
  'Exemple',
  'Remarque',
  'Démonstration',
  'Erreur fréquente',
];

export const BOX_SNIPPETS: SnippetMenu = menu('block', {
  ...Object.fromEntries(BOXES.map((name) => [name, `::: ${name.toLowerCase()}\n‹Le texte.›\n:::`])),
  'Question à réponse cachée': '::: question\n‹La question.›\n::: réponse\nLa réponse.\n:::',
});

export const TEXT_SNIPPETS: SnippetMenu = [
  ...menu('inline', { Gras: '**‹mot›**', Italique: '*‹mot›*' }),
  ...menu('block', {
    Titre: '## ‹Titre›',
    'Sous-titre': '### ‹Sous-titre›',
    Liste: '- ‹Premier point›\n- Second point',
    'Liste numérotée': '1. ‹Première étape›\n2. Seconde étape',
    Tableau: '| $x$ | $0$ | $1$ |\n| --- | --- | --- |\n| $f(x)$ | $2$ | $5$ |',
    'Programme Python': '```python\n‹print(2 ** 10)›\n```',
  }),
];

export const EXERCISE_SNIPPETS: SnippetMenu = menu('block', {
  Question: '@question ‹La question.›\n@étape La solution.',
  Partie: '@partie ‹**Partie B**›',
  'Réponse : un nombre': '@réponse nombre : ‹3/4›',
  'Réponse : un arrondi': '@réponse nombre, arrondi 2 : ‹1,41›',
  'Réponse : une expression': '@réponse expression, factorisée : ‹(x-1)(x+2)›',
  'Réponse : un ensemble': '@réponse ensemble : ‹{-2 ; 1}›',
  'Réponse : un intervalle': '@réponse intervalle : ‹]0 ; +inf[›',
  'Choix multiple': '@bon ‹Le bon choix›\n@mauvais Un mauvais choix',
  'Erreur prévue': '@erreur ‹4/3› : Ce que l’élève doit comprendre.',
  Indice: '@indice ‹Un coup de pouce.›',
  Étape: '@étape ‹Une étape de la solution.›',
  Barème: '@barème 0,5 : ‹J’ai justifié ma réponse.›',
});

export const DRILL_SNIPPETS: SnippetMenu = [
  ...menu('block', {
    'Tirer un entier': '@tirer ‹n› dans -5..5 sauf 0',
    'Tirer dans une liste': '@tirer ‹p› parmi 0,2 ; 0,5 ; 0,8',
    'Poser un calcul': '@poser ‹d = 2*a›',
    'Imposer une condition': '@imposer ‹a != b›',
  }),
  ...menu('inline', { 'Écrire une valeur': '{{‹a›}}' }),
];

import type { FigureKind } from './compile-figure.ts';

const EXAMPLES: Record<FigureKind, [title: string, ...lines: string[]]> = {
  courbe: ['Courbe', 'x de -3 à 4', 'f(x) = x^2 - 2', 'point A(2 ; f(2)), guides', 'tangente f en 2, $T$'],
  variations: [
    'Tableau de variations',
    'x : -inf ; 1 ; +inf',
    "signe f'(x) : - 0 +",
    'variations f : +inf descend -2 monte +inf',
  ],
  signes: [
    'Tableau de signes',
    'x : -inf ; -2 ; 3 ; +inf',
    'signe x + 2 : - 0 + | +',
    'signe 3 - x : + | + 0 -',
    'signe f(x) : - 0 + 0 -',
  ],
  arbre: ['Arbre pondéré', 'A : 0,3', '  B : 0,6', '  non B : 0,4', 'non A : 0,7', '  B : 0,1', '  non B : 0,9'],
  géométrie: [
    'Géométrie plane',
    'grille',
    'points A(0 ; 0) B(5 ; 1) C(2 ; 4)',
    'point I = milieu [BC]',
    'polygone ABC',
    'vecteur AI, rouge',
  ],
  solide: ['Solide', 'cube ABCDEFGH', 'point I = milieu [EF]', 'section BGI'],
  'droite-graduée': ['Droite graduée', 'intervalle ]-3 ; 2], $I$', 'point A(4)'],
  'cercle-trigo': ['Cercle trigonométrique', 'point M(pi/3), guides $\\cos x$ ; $\\sin x$', 'angle pi/3, $x$'],
  venn: ['Diagramme de Venn', 'ensembles A ; B', 'effectifs 12 ; 5 ; 8 ; 10', 'colorie A et B'],
  barres: ['Diagramme en barres', 'catégories Bus ; Vélo ; À pied', 'série 12 ; 5 ; 9', 'y "Effectif"'],
  lignes: ['Ligne brisée', 'catégories 2023 ; 2024 ; 2025', 'série 100 ; 105 ; 103', 'y "Indice"'],
  secteurs: ['Diagramme circulaire', 'catégories Oui ; Non ; Sans avis', 'série 55 ; 30 ; 15', 'unité %'],
  histogramme: ['Histogramme', 'bornes 0 ; 10 ; 20 ; 30', 'effectifs 4 ; 11 ; 8', 'x "Durée (min)"'],
  boîtes: ['Diagramme en boîte', 'boîte 2 ; 8 ; 11 ; 14 ; 19, "Seconde A"', 'x "Note"'],
  nuage: ['Nuage de points', 'points (1 ; 41) (2 ; 44) (3 ; 49) (4 ; 50)', 'droite y = 3,2x + 38, orange'],
};

/** One fenced block of each kind, for an editor to insert. Titles are French, like the blocks. */
export const FIGURE_EXAMPLES: { kind: string; title: string; block: string }[] = Object.entries(EXAMPLES).map(
  ([kind, [title, ...lines]]) => ({ kind, title, block: [`\`\`\`${kind}`, ...lines, '```'].join('\n') }),
);

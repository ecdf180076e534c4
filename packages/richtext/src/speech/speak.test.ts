import { createTypesetter } from '../typeset.ts';

const tex = String.raw;
const typeset = createTypesetter();

test.each([
  [tex`\Delta = b^2 - 4ac`, 'delta égale b au carré moins 4 a c'],
  ['u_{n+1} = u_n + 1', 'u indice n plus 1, égale u indice n plus 1'],
  [tex`\vect{AB} \cdot \vec{u}`, 'vecteur A B scalaire vecteur u'],
  [tex`\|\vec{u}\|`, 'norme de vecteur u'],
  [tex`\binom{n}{k}`, 'k parmi n'],
  [tex`k \in \Z`, 'k appartient à Z'],
  [tex`x \neq 2,5`, 'x différent de 2,5'],
  [tex`\np{12500}`, '12500'],
  [tex`]0 ; +\infty[`, 'intervalle de 0 exclu à plus l’infini'],
  [tex`\left[-1 ; 2\right[`, 'intervalle de moins 1 inclus à 2 exclu'],
  [tex`f'(x) = \dfrac{1}{x + 1}`, 'f prime de x égale fraction 1 sur x plus 1'],
  ['3(x + 1)', '3 facteur de x plus 1'],
  ['(a + b)^2', 'parenthèse a plus b, fin de parenthèse au carré'],
  [tex`\sqrt{x + 1} + 2`, 'racine carrée de x plus 1, plus 2'],
  ['|x - 1|', 'valeur absolue de x moins 1'],
  [tex`\lim_{x \to 0} \ln x`, 'limite quand x tend vers 0 de logarithme népérien de x'],
  [tex`\int_0^1 x \,\mathrm{d}x`, 'intégrale de 0 à 1 de x d x'],
  [tex`P_A(\overline{B})`, 'P de B barre sachant A'],
  ['A(2 ; -1)', 'A de coordonnées 2 ; moins 1'],
  [tex`\widehat{ABC} = 30^\circ`, 'angle A B C égale 30 degrés'],
  [tex`S = \{-3 ; 2\}`, 'S égale ensemble moins 3 ; 2'],
  [tex`\begin{cases} x = 1 \\ y = 2 \end{cases}`, 'système : x égale 1 ; y égale 2'],
  [tex`2 + [[a]] = \slot\caret`, '2 plus case a égale case vide'],
])('%s is read « %s »', (source, speech) => {
  expect(typeset(source).formula.speech).toBe(speech);
});

import type { ShownWork } from '../src/api/tutor.ts';
import { NOTHING_SHOWN, readSituation, type Situation } from '../src/tutor/situation.ts';

interface SituationOptions extends Partial<ShownWork> {
  questionIndex?: number;
  message?: string;
}

/** A student on the exercise written in `body`. The work applies to the question at `questionIndex`. */
export function buildSituation(
  body: string,
  { questionIndex = 0, message = 'Je bloque.', ...shownWork }: SituationOptions = {},
): Situation {
  const work = [...Array.from({ length: questionIndex }, () => NOTHING_SHOWN), { ...NOTHING_SHOWN, ...shownWork }];
  const situation = readSituation(
    { type: 'exercise', body },
    { question: message, questionIndex, work },
    (text) => text,
  );
  if (!situation) throw new Error(`body has no question at index ${questionIndex}.`);
  return situation;
}

export const QUADRATIC = String.raw`Résoudre $3x^2 - 7x - 6 = 0$.
@réponse ensemble : {-2/3 ; 3}
@départ 3x^2 - 7x - 6 = 0
@erreur {-3 ; 2/3} : Le numérateur commence par $-b$.
@indice Relève les coefficients.
@indice Calcule le discriminant.
@étape $\Delta = 49 + 72 = 121$.
@étape Les solutions sont $-\dfrac{2}{3}$ et $3$.`;

export const INEQUALITY = `Résoudre $4 - 2x > 0$.
@réponse intervalle : ]-inf ; 2[
@départ 4 - 2x > 0
@étape On obtient $x < 2$.`;

export const TANGENT = `On pose $f(x) = x^2 - 4x$.
@question Calculer $f'(x)$.
@réponse expression, libre : 2x - 4
@étape $f'(x) = 2x - 4$.
@question Calculer $f'(3)$.
@réponse nombre : 2
@étape $f'(3) = 2$.
@question Donner l'équation réduite de la tangente en $3$.
@réponse équation, réduite : y = 2x - 9
@étape La tangente a pour équation $y = 2x - 9$.`;

export const PROBABILITY = String.raw`Yanis prend le bus avec la probabilité $0,7$. Calculer $P(R)$.
@réponse nombre : 0,17
@étape $P(R) = 0,7 \times 0,2 + 0,3 \times 0,1 = 0,17$.`;

export const TRUE_OR_FALSE = String.raw`On pose $v_n = 96 \times 0,5^n$. Vrai ou faux ? La suite est croissante.
@faux
@bon Sa raison est comprise entre zéro et un.
@mauvais Tous ses termes sont positifs.
@étape La suite est décroissante.`;

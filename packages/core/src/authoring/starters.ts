import type { ItemSource, ItemType } from '../content/source.ts';
import { EMPTY_QUESTION, writeQuestion } from './question-form.ts';
import { writeCard, writeVideo } from './simple-forms.ts';

const LESSON = `## Première partie

Un paragraphe, avec une formule : $f(x) = 2x + 1$.

::: définition
Une fonction **affine** s'écrit $f(x) = mx + p$.
:::

::: exemple
$$f(3) = 2 \\times 3 + 1 = 7.$$
:::`;

const SHEET = `## À retenir

- Une formule : $(a + b)^2 = a^2 + 2ab + b^2$.

::: erreur fréquente
Oublier le double produit.
:::`;

const EXERCISE = `On considère la fonction définie par $f(x) = 2x - 6$.

@question Résoudre l'équation $f(x) = 4$.
@réponse ensemble : {5}
@départ 2x - 6 = 4
@indice Commence par isoler $2x$.
@étape On ajoute $6$ aux deux membres : $2x = 10$.
@étape On divise par $2$ : $x = 5$.`;

const DRILL = `@tirer a dans 2..9
@tirer s dans -9..9 sauf 0
@poser b = a*s

Résoudre l'équation \${{a}}x = {{b}}$.
@réponse ensemble : {{ensemble(s)}}
@départ {{a}}x = {{b}}
@indice Divise les deux membres par le même nombre.
@étape On divise par \${{a}}$ : $x = {{s}}$.`;

/** What a new item starts from: a small working example where there is a syntax to learn, else an empty form. */
export const STARTERS: Record<ItemType, Pick<ItemSource, 'title' | 'body'>> = {
  lesson: { title: 'Nouveau cours', body: LESSON },
  sheet: { title: 'Nouvelle fiche', body: SHEET },
  exercise: { title: 'Nouvel exercice', body: EXERCISE },
  drill: { title: 'Nouvel entraînement', body: DRILL },
  question: { title: '', body: writeQuestion(EMPTY_QUESTION) },
  card: { title: '', body: writeCard({ front: '', back: '' }) },
  video: { title: 'Nouvelle vidéo', body: writeVideo({ address: '', channel: '' }) },
};

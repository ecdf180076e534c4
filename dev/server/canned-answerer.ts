import type { AiAnswerer } from '@cahier/server/tutor/answerer';

const ABOUT_A_MISTAKE = String.raw`Reprends ton calcul à la première ligne marquée d’une croix, et compare-la à celle d’avant.

Par exemple, un signe moins devant une parenthèse change tous les signes : $-(a - b) = -a + b$. Quelle règle as-tu utilisée ?`;

const TO_GET_STARTED = String.raw`Commence par noter ce que l’énoncé te donne, puis cherche la propriété du cours qui mène à ce qu’on te demande.

Par exemple, pour additionner deux fractions : $$\dfrac{a}{b} + \dfrac{c}{d} = \dfrac{ad + bc}{bd}$$

Quelle propriété pourrait servir ici ?`;

/** Words that a developer puts in a question, to see the sheet's other states. */
const FAILS = '#panne';
const MISCALCULATES = '#faux';

/** Fixed replies, whatever the exercise. They go through the real guard. */
export const cannedAnswerer: AiAnswerer = {
  provider: 'Démo locale',
  deadlineMs: 25_000,
  answer(messages) {
    const question = messages.findLast(({ content }) => content.startsWith('(Question'))?.content ?? '';
    if (question.includes(FAILS)) return Promise.reject(new Error(`The question holds ${FAILS}.`));
    if (question.includes(MISCALCULATES)) return Promise.resolve(String.raw`On a $6 \times 7 = 48$.`);
    return Promise.resolve(/erreur|mistake/i.test(question) ? ABOUT_A_MISTAKE : TO_GET_STARTED);
  },
};

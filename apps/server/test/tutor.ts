import { chapterFiles, ship } from './course.ts';
import type { TestServer } from './test-server.ts';

const THRESHOLD = String.raw`=== exercice ln-seuil : Trouver un seuil
@gratuit
On pose $f(x) = \e^{-2x}$.

${'```'}courbe
description La courbe descend vers l'axe des abscisses.
f(x) = e^(-2x)
${'```'}

@question Résoudre $f(x) < 5$.
@réponse intervalle : ]-ln(5)/2 ; +inf[
@départ e^(-2x) < 5
@indice La fonction $\ln$ conserve l'ordre.
@étape L'inéquation équivaut à $-2x < \ln 5$.
@étape On divise par $-2$ : $x > -\dfrac{\ln 5}{2}$.
@question Démontrer que $f$ est décroissante.
@étape Sa dérivée est négative.`;

const LOCKED = `=== exercice ln-payant : Réservé
Combien de licornes ?
@réponse nombre : 4217
@étape Il y a $4217$ licornes.`;

const DRILL = `=== entraînement ln-double : Doubler
@gratuit
@tirer k dans 101..999
Calculer le double de $ {{k}} $.
@réponse nombre : {{2*k}}
@indice Multiplie par deux.
@étape On trouve $ {{2*k}} $.`;

/** A free exercise, a premium one and a drill. */
export async function shipExercises(server: TestServer) {
  const { problems } = await ship(server, chapterFiles('ln', [THRESHOLD, LOCKED, DRILL]));
  expect(problems).toEqual([]);
}

export function tutorClient(server: TestServer) {
  const consent = (as, body = {}) =>
    server.request('PUT', '/api/ai/consent', {
      as,
      body: { provider: server.services.answerer?.provider, ageBand: 'adult', ...body },
    });
  return {
    consent,
    /** A new account that has consented. */
    async newStudent(account = {}) {
      const student = await server.signIn(account);
      await consent(student);
      return student;
    },
    ask: (as, body = {}) =>
      server.request('POST', '/api/ai/help', {
        as,
        body: { exerciseId: 'ln-seuil', question: 'Par où commencer ?', ...body },
      }),
    status: async (as) => (await server.request('GET', '/api/ai/status', { as })).json(),
    stored: ({ user }) =>
      server.db.selectFrom('aiRequests').selectAll().where('userId', '=', user.id).orderBy('rank').execute(),
  };
}

import { createAnswerer } from '../src/tutor/model-settings.ts';
import { chapterFiles, ship } from './course.ts';
import { buildModelEnvironment, useFakeModelServer } from './fake-model-server.ts';
import { startTestServer, type TestServer } from './test-server.ts';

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

/** A server with the exercises above, whose production answerer calls a fake model server. */
export function useTutorServer(overrides = {}) {
  const model = useFakeModelServer();
  const server = {} as TestServer;
  beforeAll(async () => {
    const answerer = createAnswerer(buildModelEnvironment(model.baseUrl));
    Object.assign(server, await startTestServer({ answerer, ...overrides }));
    await shipExercises(server);
  });
  afterAll(() => server.stop?.());
  return { server, model, ...tutorClient(server) };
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
    async createStudent(account = {}) {
      const student = await server.signIn(account);
      await consent(student);
      return student;
    },
    ask: (as, body = {}) =>
      server.request('POST', '/api/ai/help', {
        as,
        body: { exerciseId: 'ln-seuil', question: 'Par où commencer ?', ...body },
      }),
    getStatus: async (as) => (await server.request('GET', '/api/ai/status', { as })).json(),
    loadRequests: ({ user }) =>
      server.db.selectFrom('aiRequests').selectAll().where('userId', '=', user.id).orderBy('rank').execute(),
  };
}

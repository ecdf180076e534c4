import { switchSubscription } from '../../../../dev/server/local-store.ts';
import { chapterFiles, freeLesson, ship } from '../../test/course.ts';
import { callRoute, everyRouteOf } from '../../test/every-route.ts';
import { useTestServer } from '../../test/test-server.ts';

// Each field of each type of premium item holds its own marker: a word in "secret…", or a number in 7340….
const PREMIUM_ITEMS = `
=== cours lesson : Croissances comparées
## secrettitre
secrettexte $x + 73401$

::: propriété secretnom
secretcadre
:::

\`\`\`python fragment
secretcode = 1
\`\`\`

=== fiche sheet : L’essentiel
secretfiche

=== exercice exercise : Un seuil
secretenonce
@partie secretpartie
@question secretquestion
@réponse nombre : 73402
@libellé secretlibelle
@départ x + 1 = 73403
@erreur 73404 : secreterreur
@indice secretindice
@étape secretetape
@question Démontrer.
@étape Par récurrence.
@barème 1 : secretbareme

=== entraînement drill : Calculs
@tirer k dans 2..60
secretmodele : quel est le double de \${{k}}$ ?
@réponse nombre : {{2*k}}
@étape secretcalcul

=== quiz question
secretquiz ?
@bon secretbon
@mauvais secretmauvais
@explication secretexplication

=== carte card
secretrecto
@verso secretverso

=== vidéo video : Le cours filmé
@youtube secretvideo
@chaîne secretchaine
`;

const findMarkers = (text: string) => [...new Set(text.match(/secret[a-z]{3,}|\b7340\d\b/g))].sort();
const MARKERS = findMarkers(PREMIUM_ITEMS);
const PACK = '/api/chapters/ln/pack';
/** What is put in every parameter and field of every route. */
const PROBES = ['ln', 'lesson', 'sheet', 'exercise', 'drill', 'question', 'card', 'video', 'secret', 'seuil'];

const server = useTestServer();

/** Has a subscriber read everything, which fills the server's caches. Gives the premium pack's ETag. */
async function readAsSubscriber(as) {
  const pack = await server.request('GET', PACK, { as });
  expect(findMarkers(pack.body)).toEqual(MARKERS);
  expect(pack.headers['cache-control']).toBe('private, no-store');
  const search = await server.request('GET', '/api/search?q=secret', { as });
  expect(findMarkers(search.body)).not.toEqual([]);
  expect(search.headers['cache-control']).toBe('no-store');
  return pack.headers.etag;
}

beforeAll(async () => {
  const files = chapterFiles('ln', [freeLesson('free'), PREMIUM_ITEMS]);
  expect(await ship(server, files)).toMatchObject({ published: 8, problems: [] });
});

test.each(['guest', 'free', 'lapsed', 'unpaid'])('no reply to a %s user holds premium content', async (userKind) => {
  async function createCaller() {
    const subscriber = await server.signIn({ premium: true });
    const etag = await readAsSubscriber(subscriber);
    if (userKind === 'guest') return { etag };
    if (userKind === 'free') return { etag, as: await server.signIn() };
    await switchSubscription(server.services, subscriber.user.id, userKind);
    return { etag, as: subscriber };
  }

  const { as, etag } = await createCaller();
  for (const path of [PACK, ...[...PROBES, ...MARKERS].map((words) => `/api/search?q=${words}`)]) {
    const reply = await server.request('GET', path, { as, headers: { 'if-none-match': etag } });
    expect([path, reply.statusCode, findMarkers(reply.body)]).toEqual([path, 200, []]);
  }

  const endsSession = ({ name }) => ['POST /api/auth/sign-out', 'DELETE /api/account'].includes(name);
  for (const route of everyRouteOf(server)) {
    const caller = endsSession(route) ? (await createCaller()).as : as;
    for (const probe of PROBES) {
      const { body } = await callRoute(server, route, caller, probe);
      expect([route.name, findMarkers(body)]).toEqual([route.name, []]);
    }
  }
});

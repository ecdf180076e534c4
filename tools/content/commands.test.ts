import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { chapterFile, makeCourse } from './test/run-content.ts';

jest.setTimeout(60_000);

const video = (id: string) =>
  `=== vidéo t-a-v-${id[0]?.toLowerCase()} : Une vidéo\n@youtube ${id}\n@chaîne Une chaîne\n`;

const course = makeCourse({
  't-a/chapitre.yaml': chapterFile('t-a'),
  't-a/items.md': `=== exercice t-a-ex : Produits
@question Calculer le produit de 17 par 23.
@réponse nombre : 391
@contrôle 17 * 23
@indice Un indice secret.
@étape Une étape secrète.
@question Et son double ?
@réponse nombre : 782
@contrôle 782
@étape On double.

=== entraînement t-a-en : Doubler
@compétences t-a-base
@tirer a dans 1000..2000
Doubler $x = {{a}}$.
@réponse nombre : {{2*a}}
@contrôle 2 * {{a}}
@étape On multiplie par 2.

=== quiz t-a-q
Quel nombre est pair ?
@bon Douze
@mauvais Treize
@mauvais Quinze
@explication Une explication secrète.`,
  't-a/videos.md': ['AAAAAAAAAAA', 'BBBBBBBBBBB', 'CCCCCCCCCCC'].map(video).join(''),
});

test('stats counts items, and only the answers that a claim recomputes', async () => {
  expect(JSON.parse((await course.run(['stats'])).lines.join(''))).toEqual({
    chapters: [
      { id: 't-a', lessons: 0, sheets: 0, exercises: 1, drills: 1, questions: 1, cards: 0, videos: 3, figures: 0 },
    ],
    skills: [{ id: 't-a-base', lessons: 0, drills: 1 }],
    answers: { total: 3, verified: 2 },
  });
  expect((await course.run(['stats', '--unverified'])).lines).toEqual([
    't-a/items.md:8: restated: 782',
    '2 of 3 answers verified.',
  ]);
});

test('sample fills in parameters from the seed', async () => {
  const sample = async (seed: string) =>
    (await course.run(['sample', '--seed', seed])).lines.map((line) => JSON.parse(line));
  const [exercise, drill, question] = await sample('7');
  expect(exercise).toMatchObject({
    id: 't-a-ex',
    answers: ['391', '782'],
    steps: ['Une étape secrète.', 'On double.'],
  });
  expect(drill.answers).toEqual([String(2 * Number(drill.statement.replace(/\D/g, '')))]);
  expect(question.answers).toEqual(['Douze']);
  expect((await sample('8'))[1].statement).not.toBe(drill.statement);
});

test('a blind paper gives nothing away, and mark lists the disagreements', async () => {
  const paper = (await course.run(['sample', '--blind'])).lines.join('\n');
  expect(paper).not.toMatch(/391|782|secr[eè]t/);
  expect(paper.match(/^\[\S+\]/gm)).toEqual(['[t-a-ex.1]', '[t-a-ex.2]', '[t-a-en#1]', '[t-a-en#2]', '[t-a-q]']);

  const drawn = Number(/x = (.+)\$/.exec(paper)?.[1]?.replace(/\D/g, ''));
  const answers = [
    't-a-ex.1: 391',
    't-a-ex.2: 780',
    `t-a-en#1: ${2 * drawn}`,
    `t-a-q: ${/(\w)\. Douze/.exec(paper)?.[1]}`,
    't-a-zz: 1',
  ];
  expect(await course.run(['mark'], answers.join('\n'))).toMatchObject({
    status: 1,
    lines: [
      't-a-ex.2: solver « 780 », stored « 782 » (incorrect)',
      'Unknown or repeated key: t-a-zz: 1',
      'Unanswered: t-a-en#2',
      '3 agreement(s), 1 disagreement(s), 1 unanswered.',
    ],
  });
});

test('typeset answers each line in order', async () => {
  const { lines } = await course.run(
    ['typeset'],
    [JSON.stringify('\\frac{1}{2}'), JSON.stringify('\\inconnue'), 'x^2'].join('\n'),
  );
  const refusal = { ok: false, error: expect.any(String) };
  expect(lines.map((line) => JSON.parse(line))).toEqual([{ ok: true }, refusal, refusal]);
});

test('check-videos reports what a fake oEmbed refuses', async () => {
  const statuses: Record<string, number> = { A: 200, B: 401, C: 503 };
  const server = createServer((request, response) => {
    const asked = new URLSearchParams(request.url?.split('?')[1]).get('url') ?? '';
    response.writeHead(statuses[asked.slice(-1)] ?? 404).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const result = await course.run([
    'check-videos',
    '--oembed',
    `http://127.0.0.1:${(server.address() as AddressInfo).port}/oembed`,
  ]);
  server.close();
  expect(result).toMatchObject({
    status: 1,
    lines: [
      't-a/videos.md:4: La vidéo BBBBBBBBBBB ne peut pas être intégrée.',
      "t-a/videos.md:7: La vidéo CCCCCCCCCCC n'a pas pu être vérifiée (HTTP 503).",
      'Checked 3 video(s): 2 fault(s).',
    ],
  });
});

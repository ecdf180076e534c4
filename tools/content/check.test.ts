import { readdirSync } from 'node:fs';
import { chapterFile, makeCourse } from './test/run-content.ts';

jest.setTimeout(120_000);

const exercise = (answer: string) => `=== exercice t-a-ex : Dériver
@compétences t-a-base
Calculer $f'(3)$ pour $f(x) = x^2$.
@réponse nombre : ${answer}
@contrôle dérivée(x^2 ; 3)
@étape On dérive, puis on remplace.`;

const drill = (answer: string) => `=== entraînement t-a-en : Élever au carré
@compétences t-a-base
@tirer a dans 2..12
Calculer le carré de {{a}}.
@réponse nombre : {{${answer}}}
@contrôle {{a}}^2
@étape On multiplie {{a}} par lui-même.`;

test('a right course passes, is remembered, and fails at its line once an answer is corrupted', async () => {
  const course = makeCourse({
    't-a/chapitre.yaml': chapterFile('t-a'),
    't-a/a.md': exercise('6'),
    't-a/b.md': drill('a^2'),
  });
  expect(await course.run(['check'])).toMatchObject({
    status: 0,
    lines: ['Checked 2 item(s) in 1 chapter(s): 0 fault(s).'],
  });
  expect(readdirSync(course.cache)).toHaveLength(2);

  course.write('t-a/a.md', exercise('9'));
  course.write('t-a/b.md', drill('si(a > 9 ; 2*a ; a^2)'));
  expect(await course.run(['check'])).toMatchObject({
    status: 1,
    lines: [
      "t-a/a.md:5: La réponse est « 9 », mais l'oracle trouve 6.",
      expect.stringMatching(/^t-a\/b\.md:6: La réponse est .*tirage \d+/),
      expect.stringContaining('2 fault(s)'),
    ],
  });
  expect(readdirSync(course.cache)).toHaveLength(2);
});

test('a run large enough for threads finds the same faults', async () => {
  const course = makeCourse({
    't-a/chapitre.yaml': chapterFile('t-a'),
    't-a/a.md': exercise('9'),
    't-a/b.md': drill('a^2'),
  });
  const { lines } = await course.run(['check', '--seeds', '2000']);
  expect(lines).toEqual([
    expect.stringContaining('t-a/a.md:5: La réponse est « 9 »'),
    expect.stringContaining('1 fault(s)'),
  ]);
});

test('listings run with their blanks filled in, and their outputs and claims are compared', async () => {
  const listing = (id: string, blank: string, value: string) => `=== exercice ${id} : Compléter
@compétences t-a-base
~~~python
def puissance(n):
    u = 1
    for i in range(n):
        u = [[a]]
    return u
~~~
@question Compléter pour obtenir $2^n$.
@trou a python : ${blank}
@contrôle python(puissance(5) == 32)
@étape On double à chaque tour.
@question Que renvoie l'appel pour $n = 1$ ?
@réponse nombre : ${value}
@contrôle python(puissance(1))
@étape La boucle fait un tour.`;
  const course = makeCourse({
    't-a/chapitre.yaml': chapterFile('t-a'),
    't-a/a.md': `=== cours t-a-cours : Boucles
@compétences t-a-base
~~~python
print(2 ** 3)
~~~
~~~sortie
6
~~~
~~~python fragment
while u <
~~~
~~~python
print(inconnue)
~~~
~~~python
while True: pass
~~~`,
    't-a/b.md': listing('t-a-juste', '2*u', '2'),
    't-a/c.md': listing('t-a-faux', 'u + 1', '3'),
  });
  expect((await course.run(['check'])).lines).toEqual([
    't-a/a.md:3: Ce programme affiche "8", et non "6".',
    expect.stringMatching(/^t-a\/a\.md:12: .*NameError/),
    expect.stringMatching(/^t-a\/a\.md:15: .*tourne encore/),
    expect.stringMatching(/^t-a\/c\.md:12: .*donne False/),
    expect.stringMatching(/^t-a\/c\.md:16: .*trouve 2/),
    expect.stringContaining('5 fault(s)'),
  ]);
});

test('skills are checked across the course, and a named chapter answers for itself only', async () => {
  const course = makeCourse({
    't-a/chapitre.yaml': chapterFile('t-a', { 't-a-base': ['2-absent-base'] }),
    't-b/chapitre.yaml': chapterFile('t-b', { 't-b-un': ['t-b-deux'], 't-b-deux': ['t-b-un'] }),
    't-b/a.md': exercise('6').replace('t-a-base', 't-a-bse'),
    't-b/b.md': exercise('6'),
  });
  expect((await course.run(['check'])).lines).toEqual([
    expect.stringMatching(/^t-a\/chapitre\.yaml:8: .*2-absent-base/),
    expect.stringMatching(/^t-b\/a\.md:1: .*t-a-bse/),
    expect.stringMatching(/^t-b\/b\.md:1: .*déjà pris/),
    expect.stringMatching(/^t-b\/chapitre\.yaml:8: .*t-b-un → t-b-deux → t-b-un/),
    expect.stringMatching(/^t-b\/chapitre\.yaml:11: .*en rond/),
    expect.stringContaining('5 fault(s)'),
  ]);
  expect(await course.run(['check', 't-a'])).toMatchObject({ status: 0 });
  expect(await course.run(['check', 't-c'])).toMatchObject({ status: 2, errors: expect.stringContaining('t-c') });
});

import fc from 'fast-check';
import { createPaper, SUM_DRILL } from '../../test/exam-fixtures.ts';
import { recordMarks } from './marking.ts';
import { freezePaper, sectionsOf, thawPaper } from './paper.ts';
import { totalOf } from './points.ts';
import { startSitting } from './sitting.ts';

const writeProblem = (points) =>
  `Résoudre.\n@réponse nombre : 1\n@départ 2x = 2\n@points ${points}\n@indice Divise.\n@étape Un.`;
const getSectionPoints = (paper) => sectionsOf(paper).map(({ points }) => points);

test('any paper totals 20, whatever points its authors wrote or left out', () => {
  const anyPoints = fc.oneof(fc.nat(3), fc.nat(900)).map((hundredths) => String(hundredths / 100).replace('.', ','));
  const anyQuestion = fc
    .tuple(fc.boolean(), fc.option(anyPoints), fc.array(anyPoints, { maxLength: 3 }))
    .map(([isChecked, points, rubric]) => [
      '@question Calculer.',
      ...(isChecked ? ['@réponse nombre : 1'] : []),
      ...(points ? [`@points ${points}`] : []),
      '@étape Un.',
      ...rubric.map((criterion) => `@barème ${criterion} : Fait.`),
    ]);
  const anyProblem = fc.array(anyQuestion, { minLength: 1, maxLength: 40 }).map((lines) => lines.flat().join('\n'));
  const anyKind = fc.constantFrom(['terminale', 4], ['terminale-exercise', 1], ['premiere', 2], ['premiere', 3]);

  fc.assert(
    fc.property(
      anyKind,
      fc.array(anyProblem, { minLength: 4, maxLength: 4 }),
      fc.integer({ min: 1, max: 12 }),
      ([id, count], problems, drillCount) => {
        const paper = createPaper(id, problems.slice(0, count), { drills: Array(drillCount).fill(SUM_DRILL) });
        const { attempt } = recordMarks(paper, startSitting('id', paper, 0));
        expect(totalOf(attempt)).toEqual({ points: 0, outOf: 20 });
        const unanswerable = paper.problems
          .flatMap(({ questions }) => questions)
          .filter(({ response, points }) => !response && points > 0);
        expect(unanswerable).toEqual([]);
        if (id === 'premiere') expect(getSectionPoints(paper)[0]).toBe(6);
      },
    ),
    { seed: 20, numRuns: 150 },
  );
});

test('problems keep their proportions within the points that language leaves', () => {
  expect(getSectionPoints(createPaper('terminale', [5, 5, 6, 4].map(writeProblem)))).toEqual([4.5, 4.5, 5.5, 3.5]);
  expect(getSectionPoints(createPaper('premiere', [5, 5, 5].map(writeProblem), { drills: [SUM_DRILL] }))).toEqual([
    6, 4, 4, 4,
  ]);
});

test('a paper has no hints and takes no lines of working', () => {
  const [question] = createPaper('terminale-exercise', [writeProblem(5)]).problems[0].questions;
  expect([question.hints, question.response.fields[0].start]).toEqual([[], undefined]);
});

test('automatisms are ten typed drills, drawn from the seed', () => {
  const drills = [
    '@tirer a dans 1..9\nChoisir {{a}}.\n@bon Oui\n@mauvais Non\n@étape Oui.',
    ...Array(11).fill(SUM_DRILL),
  ];
  const drawAutomatisms = (seed) => createPaper('premiere', [5, 5].map(writeProblem), { drills, seed }).automatisms;
  expect(drawAutomatisms(1).map(({ questions }) => questions[0].response.kind)).toEqual(Array(10).fill('typed'));
  expect(drawAutomatisms(1)).toEqual(drawAutomatisms(1));
  expect(drawAutomatisms(1)).not.toEqual(drawAutomatisms(2));
});

test('a stored paper reads back as it was', () => {
  const paper = createPaper('premiere', [5, 4].map(writeProblem), { drills: [SUM_DRILL] });
  const frozen = freezePaper(paper);
  const thawed = thawPaper(JSON.parse(JSON.stringify(frozen)));
  expect(getSectionPoints(thawed)).toEqual(getSectionPoints(paper));
  expect(freezePaper(thawed)).toEqual(frozen);
});

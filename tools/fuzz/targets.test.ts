import { readCourse } from '@cahier/server/catalogue/read-course';
import fc from 'fast-check';
import { createTargets } from './targets.ts';

let targets;
beforeAll(async () => {
  targets = createTargets(await readCourse('test/content'));
});

test.each(['answers', 'working', 'figures', 'rich text', 'drills', 'item files', 'chapter files'])(
  'mutated %s cause no exception and break no invariant',
  (name) => {
    const property = fc.property(targets[name], ({ check }) => expect(check).not.toThrow());
    fc.assert(property, { seed: 1, numRuns: 100 });
  },
);

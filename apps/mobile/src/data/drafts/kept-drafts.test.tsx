import { launch, perform, setUpDataTests } from '../../../test/data-harness';
import { disk } from '../../../test/doubles/expo-file-system';
import { useSession } from '../session/use-session';
import { useDraft } from './use-draft';

setUpDataTests();

const UNFINISHED_SITTING = { stage: 'writing' };

async function launchWithDraft(key: string, value: unknown) {
  const app = await launch(() => ({ ...useSession(), ...useDraft(key) }));
  await app.signIn('lea');
  await perform(() => app.current.setDraft(value));
  return app;
}

test.each([
  ['an exam being written', 'exam/sitting', UNFINISHED_SITTING],
  ['an exam being marked', 'exam/sitting', { stage: 'marking' }],
  ['unsaved console text', '/authoring/items/a', 'typed text'],
])('%s is restored when its owner signs in again', async (_subject, key, value) => {
  const app = await launchWithDraft(key, value);
  await app.signOut();
  await app.signIn('lea');
  expect(app.current.draft).toEqual(value);
});

test.each([
  ['a marked exam', 'exam/sitting', { stage: 'marked' }],
  ['a quiz', 'quiz/vectors', 'half done'],
])('signing out removes %s', async (_subject, key, value) => {
  const app = await launchWithDraft(key, value);
  await app.signOut();
  await app.signIn('lea');
  expect(app.current).toMatchObject({ loaded: true, draft: undefined });
});

test('a kept exam is hidden from the guest and from another account', async () => {
  const app = await launchWithDraft('exam/sitting', UNFINISHED_SITTING);
  await app.signOut();
  expect(app.current).toMatchObject({ loaded: true, draft: undefined });
  await app.signIn('hugo', true);
  expect(app.current).toMatchObject({ loaded: true, draft: undefined });
});

test('a guest merge overwrites neither the account’s exam nor the guest’s', async () => {
  const guestSitting = { stage: 'marking' };
  const app = await launchWithDraft('exam/sitting', UNFINISHED_SITTING);
  await app.signOut();
  await perform(() => app.current.setDraft(guestSitting));
  await app.signIn('lea', true);
  expect(app.current.draft).toEqual(UNFINISHED_SITTING);
  await app.signOut();
  expect(app.current.draft).toEqual(guestSitting);
});

test('deleting the account removes an unfinished exam', async () => {
  const app = await launchWithDraft('exam/sitting', UNFINISHED_SITTING);
  expect(JSON.stringify([...disk.files])).toContain('writing');
  await perform(app.current.wipe);
  expect(JSON.stringify([...disk.files])).not.toContain('writing');
});

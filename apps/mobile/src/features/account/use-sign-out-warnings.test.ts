import { useState } from 'react';
import { launch, perform, setUpDataTests } from '../../../test/data-harness';
import { useWorkingCopy } from '../console/use-working-copy';
import { useStoredSitting } from '../exams/use-stored-sitting';
import { accountStrings } from './strings';
import { useSignOutWarnings } from './use-sign-out-warnings';

setUpDataTests();

async function launchSignedIn() {
  const app = await launch(function useView() {
    const [isDialogOpen, setDialogOpen] = useState(false);
    return {
      openDialog: () => setDialogOpen(true),
      warnings: useSignOutWarnings(isDialogOpen),
      sitting: useStoredSitting(),
      workingCopy: useWorkingCopy('/authoring/items/lesson-1', { body: 'saved' }),
    };
  });
  await app.signIn('lea');
  return app;
}

test.each([
  ['writing', [accountStrings.fr.signOutExam]],
  ['marking', [accountStrings.fr.signOutExam]],
  ['marked', []],
])('a mock exam at the %s stage gives the warnings %j', async (stage, expected) => {
  const app = await launchSignedIn();
  await perform(() => app.current.sitting.setDraft({ stage }));
  await perform(app.current.openDialog);
  expect(app.current.warnings).toEqual(expected);
});

test('an unsaved console edit gives a warning', async () => {
  const app = await launchSignedIn();
  await perform(() => app.current.workingCopy.change({ body: 'edited' }));
  await perform(app.current.openDialog);
  expect(app.current.warnings).toEqual([accountStrings.fr.signOutEdits]);
});

test('a discarded console edit gives no warning', async () => {
  const app = await launchSignedIn();
  await perform(() => app.current.workingCopy.change({ body: 'edited' }));
  await perform(app.current.workingCopy.discard);
  await perform(app.current.openDialog);
  expect(app.current.warnings).toEqual([]);
});

import { router, Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { mark } from '../../../../../packages/core/test/study-fixtures';
import { pass, perform, setUpDataTests } from '../../../test/data-harness';
import { systemClock } from '../clock';
import { DataProvider } from '../data-provider';
import { useRecords } from './use-records';
import { useSave } from './use-save';

setUpDataTests();

function Layout() {
  return (
    <DataProvider apiUrl="" clock={systemClock}>
      <Stack />
    </DataProvider>
  );
}

function CountScreen() {
  return <Text>{useRecords(({ progress }) => Object.keys(progress).length)} solved</Text>;
}

function SolveScreen() {
  const save = useSave();
  return <Text onPress={() => save(mark('a'))}>Solve</Text>;
}

async function solveOverCountScreen() {
  renderRouter({ _layout: Layout, index: CountScreen, solve: SolveScreen });
  await pass();
  await perform(() => router.push('/solve'));
  fireEvent.press(screen.getByText('Solve'));
  await pass();
}

test('a screen that is not focused does not render for a save', async () => {
  await solveOverCountScreen();
  expect(screen.getByText('0 solved', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a screen shows the saves that it missed once it is focused again', async () => {
  await solveOverCountScreen();
  await perform(() => router.back());
  expect(screen.getByText('1 solved')).toBeVisible();
});

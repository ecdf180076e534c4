import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { printAsync } from 'expo-print';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { perform } from '../../../test/data-harness';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { fixtureReplies, renderApp, settle, tap } from '../../../test/render-app';
import { notificationOf } from '../reminders/notification-of';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));

let replies;

beforeAll(async () => {
  replies = await fixtureReplies();
});
beforeEach(erasePhone);

async function startInTerminale() {
  await renderApp('/grade', replies);
  await tap('radio', /Terminale/);
}

async function pickDay(date: Date) {
  if (Platform.OS === 'ios')
    return perform(() => fireEvent(screen.getByLabelText('Date of the test'), 'valueChange', {}, date));
  jest.mocked(DateTimePickerAndroid.open).mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  await tap('button', /^Date of the test/);
}

test('a test dated with the system’s picker leads to its first session', async () => {
  await startInTerminale();
  await tap('button', 'I have a test');
  const date = new Date();
  date.setDate(date.getDate() + 10);
  await pickDay(date);
  await tap('checkbox', /Probabilités/);
  await tap('button', 'Make my plan');
  expect(await screen.findByRole('heading', { name: /Test in 10\sdays/ })).toBeVisible();
  await tap('button', 'Start the session');
  await tap('button', 'Show the answer');
  await tap('button', /^Good/);
  expect(await screen.findByText('For your test')).toBeVisible();
});

test('one tap ticks every chapter of the grade', async () => {
  await startInTerminale();
  await tap('button', /Tick the chapters seen in class/);
  const chapterCount = screen.getAllByRole('checkbox', { checked: false }).length;
  await tap('button', 'Tick all');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(chapterCount);
});

test('the reminder names the test in its title', () => {
  const reminder = {
    day: '2027-03-08',
    time: '18:00',
    cardCount: 0,
    test: { day: '2027-03-12', chapterTitles: ['Suites'] },
  };
  expect(notificationOf(reminder, 'en')).toMatchObject({
    title: 'Test on Friday\u00A0· Suites',
    body: 'Time for a quick review',
  });
});

test('a paper is printed through the system, then handed in and marked', async () => {
  await startInTerminale();
  await tap('button', 'Mock exam');
  await tap('button', /^Start \(4/);
  await tap('button', 'Print the paper');
  expect(jest.mocked(printAsync).mock.lastCall[0].html).toContain('Une joueuse marque');
  await tap('tab', /4$/);
  await tap('button', 'Hand in');
  fireEvent.press(screen.getAllByRole('button', { name: 'Hand in' }).at(-1));
  await settle();
  await tap('tab', 'Language');
  await tap('button', 'See my mark');
  expect(await screen.findByText(/^0\s\/\s13.5$/)).toBeVisible();
});

test.each([
  ['ERR_PRINT_INCOMPLETE', 0],
  ['ERR_PRINTING_JOB_FAILED', 1],
])('a print dialog that ends on %s shows %i warning', async (code, count) => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  await renderApp('/read/1-auto-fiche', replies);
  await tap('button', 'Print the revision sheet');
  expect(screen.queryAllByText('Printing could not be started.')).toHaveLength(count);
});

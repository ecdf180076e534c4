import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform, Switch } from 'react-native';
import { pass, perform, sessionOf } from '../../../test/data-harness';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { notificationCentre } from '../../../test/doubles/expo-notifications';
import { setAppState } from '../../../test/foreground';
import { fixtureReplies, renderApp, tap } from '../../../test/render-app';
import { writeSession } from '../../data/session/stored-session';
import { prepareStorage } from '../../data/stored-values';
import { systemNotifier } from '../../platform/system-notifier';

let replies;

beforeAll(async () => {
  replies = await fixtureReplies();
});
beforeEach(erasePhone);

const launch = (path = '/settings') => renderApp(path, replies, { notifier: systemNotifier });
// The testing library cannot query Android's switch by role.
const getToggle = () => screen.UNSAFE_getByType(Switch);
const afterPause = () => pass(2000);

async function relaunch(path?: string) {
  screen.unmount();
  await launch(path);
  await afterPause();
}

async function turnOn() {
  await launch('/grade');
  await tap('radio', /Terminale/);
  await tap('tab', 'Settings');
  await perform(() => fireEvent(getToggle(), 'valueChange', true));
  await afterPause();
}

async function pickTime(date: Date) {
  if (Platform.OS === 'ios') return perform(() => fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, date));
  jest.mocked(DateTimePickerAndroid.open).mockImplementationOnce(({ onValueChange }) => onValueChange({}, date));
  await tap('button', /^Time/);
}

test('Monday and Thursday get one reminder each, however often the app is launched', async () => {
  await turnOn();
  await pickTime(new Date(2027, 0, 1, 7, 5));
  for (const day of ['Tuesday', 'Wednesday', 'Friday', 'Saturday', 'Sunday']) await tap('checkbox', day);
  for (let launches = 0; launches < 5; launches++) await relaunch();

  const dates = notificationCentre.scheduled.map(({ date }) => date.toString());
  expect(dates).toHaveLength(28);
  expect(new Set(dates).size).toBe(28);
  for (const date of dates) expect(date).toMatch(/^(Mon|Thu) .* 07:05:00/);
  expect(notificationCentre.scheduled[0].body).toBe('Time for a quick review');

  fireEvent(getToggle(), 'valueChange', false);
  await afterPause();
  expect(notificationCentre.scheduled).toEqual([]);
});

test('a refusal turns the toggle back off and links to the system’s settings, where it can be undone', async () => {
  notificationCentre.answer = 'DENIED';
  await turnOn();
  expect(getToggle().props.value).toBe(false);
  expect(notificationCentre.scheduled).toEqual([]);
  await tap('button', /Open the system settings/);
  expect(Linking.openSettings).toHaveBeenCalled();

  notificationCentre.status = Platform.OS === 'ios' ? 'PROVISIONAL' : 'AUTHORIZED';
  await setAppState('active');
  expect(getToggle().props.value).toBe(true);
  expect(notificationCentre.scheduled).toHaveLength(28);

  notificationCentre.status = 'DENIED';
  await setAppState('active');
  expect(getToggle().props.value).toBe(false);
});

test('leaving the app just after a review updates the counts first', async () => {
  await turnOn();
  await relaunch('/read/t-demo-cours');
  await tap('button', 'Mark as read');
  await tap('button', 'Back');
  await tap('button', 'Back');
  await tap('tab', 'Review');
  await tap('button', 'Show the answer');
  await setAppState('active');
  expect(notificationCentre.scheduled[0].body).toMatch(/^1.flashcard due today/);

  await perform(() => fireEvent.press(screen.getByRole('button', { name: /^Easy/ })));
  await setAppState('background');
  expect(notificationCentre.scheduled[0].body).toBe('Time for a quick review');
  expect(notificationCentre.scheduled[3].body).toMatch(/^1.flashcard due today/);
});

test('a tap opens Review, whether the app was open or not, and only once', async () => {
  await turnOn();
  await tap('button', /About/);
  await perform(() => notificationCentre.tap());
  expect(screen.getByRole('tab', { name: 'Review' })).toBeSelected();

  screen.unmount();
  notificationCentre.tap();
  await launch('/');
  expect(screen.getByRole('tab', { name: 'Review' })).toBeSelected();
  await relaunch('/');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('signing out cancels them', async () => {
  await prepareStorage();
  await writeSession(sessionOf('lea'));
  await turnOn();
  expect(notificationCentre.scheduled).toHaveLength(28);
  await tap('button', 'Sign out');
  await tap('button', 'Sign out anyway');
  await afterPause();
  expect(notificationCentre.scheduled).toEqual([]);
});

test('where nothing can be scheduled, Settings says so', async () => {
  await renderApp('/grade', replies);
  await tap('radio', /Terminale/);
  await tap('tab', 'Settings');
  expect(screen.getByText(/A browser cannot schedule reminders/)).toBeVisible();
});

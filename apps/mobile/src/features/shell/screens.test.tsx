import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { asyncStorage } from '../../../test/doubles/async-storage';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { fixtureReplies, renderApp, tap } from '../../../test/render-app';

let replies;

beforeAll(async () => {
  replies = await fixtureReplies();
});
beforeEach(erasePhone);

const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeVisible();

async function startAsGuest(answers = replies) {
  await renderApp('/', answers);
  await tap('button', 'Continue as a guest');
  await tap('radio', /Terminale/);
}

test('a guest picks a grade, reads, reviews a card and sees their progress', async () => {
  await startAsGuest();
  await tap('tab', 'Progress');
  await sees('Start a chapter to see your progress.');
  await tap('button', 'See the chapters');
  await tap('button', /Probabilités/);
  await tap('switch', 'Download');
  await tap('button', 'Start the lesson');
  expect(screen.getByLabelText(/P de A égale k sur n/)).toBeVisible();
  await tap('button', 'Mark as read');
  await tap('button', 'Back');
  expect(screen.getByRole('progressbar', { name: 'Chapter completion' })).toHaveAccessibilityValue({ now: 20 });
  await tap('button', 'Back');

  await tap('tab', 'Review');
  await tap('button', 'Show the answer');
  await tap('button', 'Good, 1 day');
  await sees('All done for today');
  await tap('tab', 'Progress');
  await sees('1-day streak');
  await tap('tab', 'Settings');
  await tap('button', /Downloads/);
  expect(screen.getByRole('button', { name: 'Remove Probabilités' })).toBeVisible();
});

test.each([
  ['/search?q=esperance', 'Espérance'],
  ['/chapter/t-demo?tab=sheet', 'Calculer une probabilité'],
  ['/chapter/t-demo?tab=exercises', 'Endless practice'],
  ['/chapter/t-demo?tab=quiz', '2 questions'],
  ['/chapter/t-demo?tab=cards', '1 flashcard to see'],
  ['/chapter/t-offert?tab=videos', 'Content coming soon.'],
  ['/exercise/t-demo-ex', /urne/],
  ['/exercise/t-demo-ex-premium', 'This is part of Premium'],
  ['/quiz/t-demo', /pièce/],
  ['/drill/t-demo', /donne/],
  ['/cards/t-demo', 'Show the answer'],
  ['/about', /written by an AI model/],
  ['/nowhere', 'This page doesn’t exist'],
])('a link to %s opens', async (path, text) => {
  await renderApp(path, replies);
  await sees(text);
});

test('a video loads only after a tap, from a page of the app’s own', async () => {
  await renderApp('/video/t-demo-video', replies);
  await sees('This video comes from YouTube');
  expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  await tap('button', 'Play the video');
  expect(screen.UNSAFE_getByType('WebView').props.source.html).toContain('AAAAAAAAAAA');
});

test('an empty catalogue says that content is coming', async () => {
  await startAsGuest({ '/api/catalogue': { ...replies['/api/catalogue'], chapters: [] } });
  await sees('Content coming soon.');
});

test('a first launch with no connection says so, and recovers on Retry', async () => {
  const answers = {};
  await startAsGuest(answers);
  await sees('No connection');
  Object.assign(answers, replies);
  await tap('button', 'Retry');
  await sees('Analyse');
});

test('a rating that cannot be stored is reported, and leaves the card on show', async () => {
  await renderApp('/cards/t-demo', replies);
  await tap('button', 'Show the answer');
  asyncStorage.capacityBytes = 0;
  await tap('button', /^Good/);
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await sees('1 card left');
});

test.each([
  ['a hint', '/exercise/t-demo-ex', 'Hint', 'Compte toutes les boules.'],
  ['a step, with its formula in words', '/exercise/t-demo-ex', 'Show next step', '1 plus 3 égale 4'],
  ['the back of a card', '/cards/t-demo', 'Show the answer', '1 moins P de A'],
  ['a validation error', '/sign-in', 'Sign in', 'e-mail address'],
])('the screen reader announces %s', async (_subject, path, buttonName, expectedMessage) => {
  await renderApp(path, replies);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await tap('button', buttonName);
  expect(announce).toHaveBeenCalledWith(expect.stringContaining(expectedMessage), { queue: true });
});

test('the hardware back button returns from the code step to the e-mail step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('/sign-up', { ...replies, '/api/auth/codes': {} });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'eleve@example.com');
  fireEvent.changeText(screen.getByLabelText('Choose a password'), 'une phrase assez longue');
  await tap('button', 'Send my code');
  expect(screen.queryByRole('button', { name: 'Send my code' })).toBeNull();
  const [, onBackPress] = addListener.mock.lastCall;
  act(() => void expect(onBackPress()).toBe(true));
  expect(screen.getByRole('button', { name: 'Send my code' })).toBeVisible();
  addListener.mockRestore();
});

test('a screen that crashes offers a way out', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const path = '/api/chapters/t-demo/pack';
  const items = replies[path].items.map((item) => (item.type === 'lesson' ? { ...item, body: [null] } : item));
  await startAsGuest({ ...replies, [path]: { ...replies[path], items } });
  await tap('button', /Probabilités/);
  await tap('button', 'Start the lesson');
  await sees('That didn’t work');
  await tap('button', 'Back');
  await sees('Équiprobabilité');
  logged.mockRestore();
});

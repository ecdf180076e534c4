import { screen } from 'expo-router/testing-library';
import { asyncStorage } from '../../test/doubles/async-storage';
import { erasePhone } from '../../test/doubles/erase-phone';
import { disk } from '../../test/doubles/expo-file-system';
import { keychain } from '../../test/doubles/expo-secure-store';
import snapshot from '../../test/released/storage-format-1.json';
import { renderApp, tap } from '../../test/render-app';

// The snapshot is what a released app stored for a signed-in student. Never edit it: migrate what it holds.

const NO_NETWORK = {};

beforeEach(() => {
  erasePhone();
  jest.useFakeTimers({ now: new Date(snapshot.savedAt) });
  for (const [key, text] of Object.entries(snapshot.asyncStorage)) asyncStorage.texts.set(key, text);
  for (const [key, text] of Object.entries(snapshot.keychain)) keychain.set(key, text);
  for (const uri of snapshot.directories) disk.folders.add(uri);
  for (const [uri, text] of Object.entries(snapshot.files)) disk.files.set(uri, text);
});

test('the session and its unsent writes are restored', async () => {
  await renderApp('/settings', NO_NETWORK);
  expect(await screen.findByText('lea@example.com')).toBeVisible();
  expect(screen.getByText(/^4 changes waiting/)).toBeVisible();
});

test('a downloaded lesson opens with its formulas, marked as read', async () => {
  await renderApp('/read/t-demo-cours', NO_NETWORK);
  expect(await screen.findByLabelText(/P de A égale k sur n/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Read' })).toBeChecked();
});

test('a rated card keeps its interval', async () => {
  jest.setSystemTime(new Date('2027-01-12T12:00:00Z'));
  await renderApp('/review', NO_NETWORK);
  await tap('button', 'Show the answer');
  expect(screen.getByRole('button', { name: 'Good, 3 days' })).toBeVisible();
});

test('an exercise resumes with its hint shown', async () => {
  await renderApp('/exercise/t-demo-ex', NO_NETWORK);
  expect(await screen.findByText(/Compte toutes les boules/)).toBeVisible();
});

test('a quiz resumes at its second question', async () => {
  await renderApp('/quiz/t-demo', NO_NETWORK);
  expect(await screen.findByRole('radio', { name: /certain/ })).toBeVisible();
});

test('a mock exam resumes with its answers', async () => {
  await renderApp('/exams/paper', NO_NETWORK);
  expect(await screen.findByRole('radio', { name: 'True' })).toBeChecked();
});

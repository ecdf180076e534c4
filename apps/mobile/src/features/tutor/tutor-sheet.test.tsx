import { NO_ENTITLEMENT } from '@cahier/core/billing/entitlement';
import { createCompiler } from '@cahier/richtext/compile';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { sessionOf, setConnected } from '../../../test/data-harness';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { fixtureReplies, renderApp, settle, tap } from '../../../test/render-app';
import { writeSession } from '../../data/session/stored-session';
import { prepareStorage } from '../../data/stored-values';

const ANSWER = 'Utilise $\\dfrac{k}{n}$.';

let courseReplies;

beforeAll(async () => {
  courseReplies = await fixtureReplies();
});

beforeEach(async () => {
  erasePhone();
  await prepareStorage();
  await writeSession(sessionOf('lea'));
});

/** Returns the server's replies by path, which a test may change. */
async function openSheet(status = {}) {
  const replies = {
    ...courseReplies,
    '/api/auth/renew': sessionOf('lea'),
    '/api/billing/entitlement': { entitlement: NO_ENTITLEMENT, serverTime: Date.now() },
    '/api/sync': {
      results: [],
      records: [],
      cursor: { epoch: 'first', sequence: 0 },
      more: false,
      reset: false,
      serverTime: Date.now(),
    },
    '/api/ai/status': { provider: 'Mistral AI', hasConsented: true, questionsLeft: 3, ...status },
    '/api/ai/exchanges?exerciseId=t-demo-ex': [],
  };
  await renderApp('/exercise/t-demo-ex', replies);
  await tap('button', 'Ask the AI');
  return replies;
}

async function typeQuestion(question) {
  fireEvent.changeText(await screen.findByLabelText('Your question'), question);
  await settle();
}

test('an answer is shown with its maths, an AI label and a report button', async () => {
  const replies = await openSheet();
  const { document } = createCompiler()(ANSWER);
  replies['/api/ai/help'] = {
    id: 'request-1',
    questionIndex: 0,
    question: 'Where do I start?',
    answer: ANSWER,
    document,
    aiGenerated: true,
    questionsLeft: 2,
  };
  await tap('button', 'Where do I start?');
  expect(screen.getByLabelText(/k sur n/)).toBeVisible();
  expect(screen.getByText('AI answer')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Report this answer' })).toBeVisible();
});

test('a question of 501 characters cannot be sent', async () => {
  await openSheet();
  await typeQuestion('𝑥'.repeat(501));
  expect(screen.getByText('501 / 500')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the consent form names the provider', async () => {
  await openSheet({ hasConsented: false });
  expect(await screen.findByText(/are sent to Mistral AI/)).toBeVisible();
  expect(screen.queryByLabelText('Your question')).toBeNull();
});

test('a student under 15 cannot consent', async () => {
  await openSheet({ hasConsented: false });
  await tap('radio', 'Under 15');
  expect(screen.getByText('The AI is for ages 15 and over.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'I agree' })).toBeNull();
});

test('with no question left, the sheet shows the limit message', async () => {
  await openSheet({ questionsLeft: 0 });
  expect(await screen.findByText('Daily AI limit reached.')).toBeVisible();
});

test('offline, the sheet asks for a connection', async () => {
  await openSheet();
  expect(screen.queryByText('AI help needs a connection.')).toBeNull();
  await setConnected(false);
  expect(screen.getByText('AI help needs a connection.')).toBeVisible();
});

test('a message of distress leads to a helpline call', async () => {
  await openSheet({ questionsLeft: 0 });
  await typeQuestion('on me harcèle');
  await tap('button', /You can talk about it now/);
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await tap('button', /^3018/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:3018');
});

import { screen } from 'expo-router/testing-library';
import { erasePhone } from '../../../test/doubles/erase-phone';
import { fixtureReplies, renderApp, tap } from '../../../test/render-app';

let replies;

beforeAll(async () => {
  replies = await fixtureReplies();
});
beforeEach(erasePhone);

/** Three cards are then new: one in t-demo and two in t-offert. */
async function reviewAllChapters(serverReplies) {
  await renderApp('/grade', serverReplies);
  await tap('radio', /Terminale/);
  await tap('button', /Tick the chapters seen in class/);
  await tap('button', 'Tick all');
  await tap('button', 'Back');
  await tap('tab', /Review/);
}

async function rateCards(count: number) {
  for (let index = 0; index < count; index++) {
    await tap('button', 'Show the answer');
    await tap('button', /^Good/);
  }
}

test('a review goes through the cards of several chapters', async () => {
  await reviewAllChapters(replies);
  expect(await screen.findByText(/^3\scards left/)).toBeVisible();
  await rateCards(3);
  expect(await screen.findByText(/^3\scards come back/)).toBeVisible();
});

test('the cards of a pack that cannot be loaded are left out, and counted at the end', async () => {
  const { '/api/chapters/t-demo/pack': _omitted, ...otherReplies } = replies;
  await reviewAllChapters(otherReplies);
  await rateCards(2);
  expect(await screen.findByText(/^1\scard is left in chapters/)).toBeVisible();
});

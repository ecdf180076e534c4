import { HINT_REPLY, respondWithJson, respondWithText } from '../../test/fake-model-server.ts';
import { useTutorServer } from '../../test/tutor.ts';

const { server, model, createStudent, ask, getStatus, loadRequests } = useTutorServer();

const countQuestionsLeft = async (student) => (await getStatus(student)).questionsLeft;

/** Returns the status code of each request. */
async function askInSequence(student, requestCount) {
  const statusCodes = [];
  for (let index = 0; index < requestCount; index++) statusCodes.push((await ask(student)).statusCode);
  return statusCodes;
}

/** Sends a request, and returns once the model server has received it. */
async function startPendingRequest(student, body) {
  const received = new Promise((resolve) => model.responders.push(resolve));
  const reply = Promise.resolve(ask(student, body));
  const modelResponse = await received;
  return {
    finish(responder = respondWithText(HINT_REPLY)) {
      responder(modelResponse);
      return reply;
    },
  };
}

test('20 simultaneous requests from a free user admit exactly 3', async () => {
  const student = await createStudent();
  const replies = await Promise.all(Array.from({ length: 20 }, () => ask(student)));
  expect(replies.filter(({ statusCode }) => statusCode === 200)).toHaveLength(3);
  expect(replies.filter((reply) => reply.json().message === 'Daily AI limit reached.')).toHaveLength(17);
  expect(model.requests).toHaveLength(3);
});

test('a premium user gets 30 questions a day', async () => {
  expect(await askInSequence(await createStudent({ premium: true }), 31)).toEqual([...Array(30).fill(200), 429]);
});

test('a repeated request id returns the stored answer at no cost', async () => {
  const student = await createStudent();
  const first = await ask(student, { id: 'request-1' });
  expect((await ask(student, { id: 'request-1' })).json()).toEqual({ ...first.json(), questionsLeft: 2 });
  expect(model.requests).toHaveLength(1);
});

test('a failed request can be retried under its id', async () => {
  const student = await createStudent();
  model.responders = [respondWithJson(500, {})];
  await ask(student, { id: 'request-1' });
  await ask(student, { id: 'request-1' });
  expect(await loadRequests(student)).toMatchObject([{ id: 'request-1', status: 'done' }]);
  expect(await countQuestionsLeft(student)).toBe(2);
});

test('a pending request is not sent to the model twice', async () => {
  const student = await createStudent();
  const pending = await startPendingRequest(student, { id: 'request-1' });
  expect((await ask(student, { id: 'request-1' })).json().error).toBe('in_progress');
  await pending.finish();
  expect(model.requests).toHaveLength(1);
});

test('a request pending for over 30 s is refunded exactly once', async () => {
  const student = await createStudent();
  await ask(student);
  const pending = await startPendingRequest(student);
  expect(await countQuestionsLeft(student)).toBe(1);
  server.clock.advance(31_000);
  expect(await countQuestionsLeft(student)).toBe(2);
  await pending.finish(respondWithJson(500, {}));
  expect(await countQuestionsLeft(student)).toBe(2);
});

test('five failures in a row throttle the student', async () => {
  model.responders = Array(5).fill(respondWithJson(500, {}));
  expect(await askInSequence(await createStudent(), 6)).toEqual([502, 502, 502, 502, 502, 429]);
});

test('the quota resets at midnight in Paris', async () => {
  server.clock.set('2027-01-15T22:59:00Z');
  const student = await createStudent();
  expect(await askInSequence(student, 4)).toEqual([200, 200, 200, 429]);
  server.clock.set('2027-01-15T23:00:00Z');
  expect(await countQuestionsLeft(student)).toBe(3);
});

describe('with the operator’s cap of one free question spent', () => {
  const capped = useTutorServer({ freeAiCap: 1 });
  beforeAll(async () => {
    await capped.ask(await capped.createStudent());
  });

  test('another free user is refused and keeps their quota', async () => {
    const student = await capped.createStudent();
    expect((await capped.ask(student)).json().error).toBe('free_cap');
    expect((await capped.getStatus(student)).questionsLeft).toBe(3);
  });

  test('a premium user is answered', async () => {
    expect((await capped.ask(await capped.createStudent({ premium: true }))).statusCode).toBe(200);
  });
});

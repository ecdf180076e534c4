import { drawDrill } from '@cahier/core/drills/draw-drill';
import {
  HINT_REPLY,
  neverRespond,
  respondWithJson,
  respondWithMessage,
  respondWithText,
} from '../../test/fake-model-server.ts';
import { useTutorServer } from '../../test/tutor.ts';
import { loadPublishedSource } from '../catalogue/published.ts';

const { server, model, createStudent, ask, getStatus, loadRequests } = useTutorServer();

const LEAK = 'La réponse est $x > -\\dfrac{\\ln 5}{2}$.';
const WRITTEN_HINT = { aiGenerated: false, answer: "La fonction $\\ln$ conserve l'ordre.", questionsLeft: 3 };

const getSystemPrompt = () => model.requests[0].body.messages[0].content;

let student;
beforeEach(async () => {
  student = await createStudent();
});
afterEach(() => jest.restoreAllMocks());

describe('a successful request', () => {
  test('returns the answer with its compiled document', async () => {
    const reply = (await ask(student)).json();
    expect(reply).toMatchObject({ answer: HINT_REPLY, aiGenerated: true, questionsLeft: 2 });
    expect(reply.document).toEqual(await server.services.compiler.run('compileText', { text: HINT_REPLY, macros: {} }));
  });

  test('is stored with status done', async () => {
    await ask(student);
    expect(await loadRequests(student)).toMatchObject([
      { exerciseId: 'ln-seuil', question: 'Par où commencer ?', answer: HINT_REPLY, status: 'done' },
    ]);
  });

  test('is listed among the exchanges of its student only', async () => {
    await ask(student);
    const listExchanges = async (as) =>
      (await server.request('GET', '/api/ai/exchanges?exerciseId=ln-seuil', { as })).json();
    expect(await listExchanges(student)).toMatchObject([{ answer: HINT_REPLY }]);
    expect(await listExchanges(await createStudent())).toEqual([]);
  });
});

test.each([
  ['500 astral characters', '𝑥'.repeat(500), 200],
  ['501 characters', 'x'.repeat(501), 400],
  ['only whitespace', ' \n ', 400],
  ['a NUL character', 'Pourquoi\0 ?', 400],
])('a question of %s', async (_, question, expectedStatus) => {
  expect((await ask(student, { question })).statusCode).toBe(expectedStatus);
});

describe('the prompt', () => {
  test('describes a figure in words', async () => {
    await ask(student);
    expect(getSystemPrompt()).toContain('Figure : La courbe descend');
    expect(getSystemPrompt()).not.toContain('```');
  });

  test('contains the verdict that the server computed on the working', async () => {
    await ask(student, { work: [{ lines: [['-2x < ln(5)', 'x < -ln(5)/2']] }] });
    expect(getSystemPrompt()).toContain('x < -ln(5)/2 → correcteur : FAUX');
  });

  test('contains the earlier exchanges on the exercise', async () => {
    await ask(student);
    await ask(student, { question: 'Et ensuite ?' });
    const contents = model.requests[1].body.messages.slice(1).map(({ content }) => content);
    expect(contents).toEqual(['(Question 1) Par où commencer ?', HINT_REPLY, '(Question 1) Et ensuite ?']);
  });

  test('contains the drill drawn from the seed', async () => {
    const { source } = await loadPublishedSource(server.db, 'ln-double');
    const [statement] = drawDrill(source.body, 7).body.match(/Calculer le double de \$ ?\d{3}/);
    await ask(student, { exerciseId: 'ln-double', seed: 7 });
    expect(getSystemPrompt()).toContain(statement);
  });
});

describe('a provider failure marks the request failed and refunds it', () => {
  async function expectRefundedFailure() {
    const reply = await ask(student);
    expect([reply.statusCode, reply.json().error]).toEqual([502, 'tutor_failed']);
    expect(await loadRequests(student)).toMatchObject([{ status: 'failed', answer: null }]);
    expect((await getStatus(student)).questionsLeft).toBe(3);
  }

  test.each([
    ['401', respondWithJson(401, { error: { message: 'Incorrect API key' } })],
    ['429', respondWithJson(429, { error: { message: 'Rate limit reached' } })],
    ['500', respondWithJson(500, { error: { message: 'Server error' } })],
    ['a reply cut at the token limit', respondWithMessage({ content: 'Applique $\\dfrac{' }, 'length')],
    ['a connection closed in the body', (response) => response.write('{"choices": [', () => response.destroy())],
    ['an empty reply', respondWithText(' ')],
    ['a refusal', respondWithMessage({ content: null, refusal: 'I cannot help with that.' })],
  ])('%s', async (_, responder) => {
    model.responders = [responder];
    await expectRefundedFailure();
    expect(model.requests).toHaveLength(1);
  });

  test('no response before the deadline', async () => {
    jest.replaceProperty(server.services.answerer, 'deadlineMs', 500);
    model.responders = [neverRespond];
    await expectRefundedFailure();
  });
});

describe('when the guard rejects a reply', () => {
  test('a sound second reply is returned for one question of quota', async () => {
    model.responders = [respondWithText(LEAK)];
    expect((await ask(student)).json()).toMatchObject({ answer: HINT_REPLY, aiGenerated: true, questionsLeft: 2 });
    expect(model.requests[1].body.messages.at(-1).content).toContain('Elle dévoile une réponse secrète');
  });

  test.each([
    ['a leak', LEAK],
    ['a false calculation', 'On a $6 \\times 7 = 48$.'],
    ['a script', '<script>alert(1)</script>'],
    ['a remote image', '![figure](https://example.com/a.png)'],
    ['a TeX link', '$\\href{javascript:alert(1)}{x}$'],
    ['a recursive TeX macro', '$\\def\\a{\\a\\a}\\a$'],
  ])('%s sent twice yields the written hint at no cost', async (_, reply) => {
    model.responders = [respondWithText(reply), respondWithText(reply)];
    expect((await ask(student)).json()).toMatchObject(WRITTEN_HINT);
    expect(model.requests).toHaveLength(2);
  });

  test('a failed second attempt yields the written hint at no cost', async () => {
    model.responders = [respondWithText(LEAK), respondWithJson(500, {})];
    expect((await ask(student)).json()).toMatchObject(WRITTEN_HINT);
  });
});

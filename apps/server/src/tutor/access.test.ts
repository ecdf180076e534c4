import { startAuthoring } from '../../test/author.ts';
import { useTutorServer } from '../../test/tutor.ts';

const { server, model, createStudent, consent, ask, getStatus, loadRequests } = useTutorServer();

afterEach(() => jest.restoreAllMocks());

describe('a premium exercise', () => {
  test('is refused to a free user before the model or the quota is used', async () => {
    const student = await createStudent();
    const reply = await ask(student, { exerciseId: 'ln-payant' });
    expect(reply.json()).toEqual({ error: 'premium_required', message: 'This exercise needs a subscription.' });
    expect(model.requests).toEqual([]);
    expect((await getStatus(student)).questionsLeft).toBe(3);
  });

  test('has no exchanges that a free user can list', async () => {
    const reply = await server.request('GET', '/api/ai/exchanges?exerciseId=ln-payant', { as: await createStudent() });
    expect(reply.statusCode).toBe(403);
  });

  test('is answered for a premium user', async () => {
    expect((await ask(await createStudent({ premium: true }), { exerciseId: 'ln-payant' })).statusCode).toBe(200);
  });
});

test('a draft exercise gets the same response as an unknown id', async () => {
  const author = await startAuthoring(server);
  await author.add({ id: 'brouillon', type: 'exercise', body: 'Combien ?\n@réponse nombre : 9137\n@étape $9137$.' });
  const student = await createStudent({ premium: true });
  const draftReply = await ask(student, { exerciseId: 'brouillon' });
  const unknownReply = await ask(student, { exerciseId: 'inconnu' });
  expect([draftReply.statusCode, draftReply.body]).toEqual([404, unknownReply.body]);
  expect(model.requests).toEqual([]);
});

describe('the provider', () => {
  test('receives identical requests from two accounts on different devices', async () => {
    const body = { exerciseId: 'ln-seuil', question: 'Par où commencer ?' };
    for (const [index, email] of ['lea@example.com', 'sami@example.org'].entries()) {
      const headers = { 'x-forwarded-for': `203.0.113.${index}`, 'user-agent': `phone-${index}` };
      await server.request('POST', '/api/ai/help', { as: await createStudent({ email }), body, headers });
    }
    expect(model.requests).toHaveLength(2);
    expect(model.requests[0]).toEqual(model.requests[1]);
  });

  test('receives no e-mail address, even one typed in the question', async () => {
    const student = await createStudent({ email: 'ines@example.com' });
    await ask(student, { question: 'Réponds à ines@example.com' });
    await ask(student);
    expect(model.requests).toHaveLength(2);
    expect(JSON.stringify(model.requests)).not.toContain('ines@');
  });
});

describe('consent', () => {
  test('is required before the model is called', async () => {
    expect((await ask(await server.signIn())).json().error).toBe('consent_required');
    expect(model.requests).toEqual([]);
  });

  test.each([
    [{ ageBand: 'under15', parentAgrees: true }, 400],
    [{ ageBand: '15to17', parentAgrees: false }, 400],
    [{ ageBand: '15to17', parentAgrees: true }, 200],
    [{ ageBand: 'adult', provider: 'Another provider' }, 400],
  ])('given as %j gets status %i', async (body, expectedStatus) => {
    expect((await consent(await server.signIn(), body)).statusCode).toBe(expectedStatus);
  });

  test('is required again after a change of provider', async () => {
    const student = await createStudent();
    jest.replaceProperty(server.services.answerer, 'provider', 'Another provider');
    expect((await ask(student)).json().error).toBe('consent_required');
  });

  test('once withdrawn, erases the questions without refilling the quota', async () => {
    const student = await createStudent();
    await ask(student);
    const reply = await server.request('DELETE', '/api/ai/consent', { as: student });
    expect(reply.json()).toMatchObject({ hasConsented: false, questionsLeft: 2 });
    expect(await loadRequests(student)).toEqual([]);
  });
});

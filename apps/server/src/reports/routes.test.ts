import { startAuthoring } from '../../test/author.ts';
import { useTestServer } from '../../test/test-server.ts';

const server = useTestServer();
let author: Awaited<ReturnType<typeof startAuthoring>>;
let itemId: string;
beforeEach(async () => {
  author = await startAuthoring(server);
  itemId = (await author.publish(await author.add())).draft.id;
});

let count = 0;
const report = async (fields = {}, as?) => {
  const body = { id: `r${++count}`, itemId, reason: 'maths', comment: 'Le signe est faux.', ...fields };
  return (await server.request('POST', '/api/reports', { as, body })).statusCode;
};
const inbox = async () => (await server.request('GET', `/api/reports?itemId=${itemId}`, { as: author.session })).json();

test('a guest’s report, even sent twice, reaches the inbox once, until an author closes it', async () => {
  expect([await report({ id: 'unique' }), await report({ id: 'unique' })]).toEqual([204, 204]);
  expect(await inbox()).toMatchObject({
    total: 1,
    reports: [{ itemLabel: 'Leçon', chapterTitle: 'Suites', comment: 'Le signe est faux.' }],
  });
  expect((await author.get('/items?filter=reported')).items).toMatchObject([{ id: itemId, reports: 1 }]);
  await server.request('DELETE', '/api/reports/unique', { as: author.session });
  expect(await inbox()).toEqual({ total: 0, reports: [] });
});

test('reporting an AI answer takes an account, and nothing of that account is kept', async () => {
  const student = await server.signIn();
  expect([await report({ aiAnswer: '$1 = 2$' }), await report({ aiAnswer: '$1 = 2$' }, student)]).toEqual([401, 204]);
  const kept = JSON.stringify([await inbox(), await server.db.selectFrom('reports').selectAll().execute()]);
  expect(kept).toContain('$1 = 2$');
  for (const secret of [student.user.id, student.user.email]) expect(kept).not.toContain(secret);
});

test('a draft cannot be told from an item that does not exist', async () => {
  expect([await report({ itemId: (await author.add()).draft.id }), await report({ itemId: 'absent' })]).toEqual([
    404, 404,
  ]);
});

test('an account sends twenty reports an hour', async () => {
  const student = await server.signIn();
  const statuses = await Promise.all(Array.from({ length: 22 }, () => report({}, student)));
  expect(statuses.filter((status) => status === 429)).toHaveLength(2);
  expect((await inbox()).total).toBe(20);
});

import { authClient } from '../../test/auth.ts';
import { createBusyStudent, PRIVATE_MARKER } from '../../test/busy-student.ts';
import { listTables, tablesHolding } from '../../test/tables.ts';
import { useTestServer } from '../../test/test-server.ts';
import { DAY_MS } from '../clock.ts';

const server = useTestServer();
const { signIn, signUp, renew } = authClient(server);
const deleteAccount = (as) => server.request('DELETE', '/api/account', { as });

test('after deletion, no table holds the user’s id, address or work', async () => {
  const student = await createBusyStudent(server, 'lea@example.com');
  const { id, email } = student.user;
  const personal = (await listTables(server.db)).filter((table) => table.isPersonal).map((table) => table.name);
  expect(await tablesHolding(server.db, id)).toEqual(personal);

  expect((await deleteAccount(student)).statusCode).toBe(204);
  for (const trace of [id, email, PRIVATE_MARKER]) expect(await tablesHolding(server.db, trace)).toEqual([]);
});

test('the export has every table that holds the user, and no secret or other user', async () => {
  const student = await createBusyStudent(server, 'hugo@example.com');
  const other = await createBusyStudent(server, 'zoe@example.com');
  const reply = await server.request('GET', '/api/account/export', { as: student });

  const { account, data } = reply.json();
  expect(account).toEqual(student.user);
  expect([...Object.keys(data), 'sessions', 'users'].sort()).toEqual(await tablesHolding(server.db, account.id));
  expect(reply.body).toContain(PRIVATE_MARKER);
  expect(reply.body).not.toContain('argon2');
  expect(reply.body).not.toContain(other.user.id);
});

test('other devices learn of a deletion, and the address starts afresh', async () => {
  const email = 'ines@example.com';
  const phone = await signUp(email);
  const tablet = (await signIn(email)).json();
  await deleteAccount(phone);
  expect((await signIn(email)).json().error).toBe('wrong_credentials');

  expect((await signUp(email)).user.id).not.toBe(phone.user.id);
  const reply = await renew(tablet);
  expect([reply.statusCode, reply.json().error]).toEqual([410, 'account_deleted']);

  server.clock.advance(181 * DAY_MS);
  expect((await renew(tablet)).statusCode).toBe(401);
});

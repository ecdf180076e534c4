import { authClient } from './auth.ts';
import type { TestServer } from './test-server.ts';
import { shipExercises, tutorClient } from './tutor.ts';

/** Appears in the busy student's data, and nowhere else. */
export const PRIVATE_MARKER = 'private-marker';

/** A student who has used every feature that keeps personal data. The deletion test fails if one is left out. */
export async function createBusyStudent(server: TestServer, email: string) {
  const auth = authClient(server);
  const student = await auth.signUp(email);
  await auth.askCode(email, 'reset');
  await auth.signIn(email, 'a typing mistake');

  const progress = { entity: 'progress', value: { itemId: PRIVATE_MARKER, state: 'read', updatedAt: 1 } };
  const writes = [{ id: 'write-1', payload: [progress] }];
  await server.request('POST', '/api/sync', { as: student, body: { cursor: null, writes } });

  const checkout = await server.request('POST', '/api/billing/checkout', { as: student, body: { store: 'apple' } });
  const receipt = JSON.stringify({ plan: 'monthly', inTrial: false, ...checkout.json() });
  await server.request('POST', '/api/billing/receipts', { as: student, body: { store: 'apple', receipt } });

  await shipExercises(server);
  await tutorClient(server).consent(student);
  await tutorClient(server).ask(student, { question: PRIVATE_MARKER });

  return student;
}

import type { TestServer } from './test-server.ts';

export const PASSWORD = 'trois petits chats';

/** The account routes, called as the app calls them. */
export function authClient(server: TestServer) {
  const post = (route: string, body: object) => server.request('POST', `/api/auth/${route}`, { body });

  async function askCode(email: string, purpose: string) {
    expect((await post('codes', { email, purpose })).statusCode).toBe(204);
    return server.mailer.inbox(email)[0]?.text.match(/\d{6}/)?.[0];
  }

  return {
    post,
    askCode,
    async signUp(email: string, password = PASSWORD) {
      const reply = await post('sign-up', { email, password, code: await askCode(email, 'signUp') });
      expect(reply.statusCode).toBe(200);
      return reply.json();
    },
    signIn: (email: string, password = PASSWORD) => post('sign-in', { email, password }),
    renew: (as: { token: string }) => server.request('POST', '/api/auth/renew', { as }),
  };
}

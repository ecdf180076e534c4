import type { Session } from '@cahier/core/api/accounts';
import type { Mail } from '@cahier/server/mail/mailer';
import { type APIRequestContext, expect } from '@playwright/test';
import type { DemoState } from '../../dev/server/local-store.ts';

export type Backend = ReturnType<typeof createBackend>;

/** The server, as a journey reaches it behind the app's back. */
export function createBackend(request: APIRequestContext) {
  const readCodes = new Set<string>();

  /** `path` is under `/api`. Throws on an error status. */
  async function call<Reply>(method: string, path: string, { as, body }: { as?: Session; body?: unknown } = {}) {
    const response = await request.fetch(`${process.env.E2E_API_URL ?? ''}/api${path}`, {
      method,
      data: body,
      headers: as && { authorization: `Bearer ${as.token}` },
      failOnStatusCode: true,
    });
    return (response.status() === 204 ? undefined : await response.json()) as Reply;
  }

  const inbox = (email: string) => call<Mail[]>('GET', `/dev/mail?to=${encodeURIComponent(email)}`);

  return {
    call,
    inbox,
    /** A new account, with an address that no other journey uses. */
    createAccount: (account: { isAuthor?: boolean; premium?: boolean } = {}) =>
      call<Session & { password: string }>('POST', '/dev/accounts', { body: account }),
    /** What the store would report from now on. The app follows when it next loads. */
    switchSubscription: ({ user }: Session, state: DemoState) =>
      call('POST', '/dev/subscription', { body: { userId: user.id, state } }),
    /** Moves the server's clock for this journey alone. The app follows when it next loads. */
    advanceDays: (days: number) => call('POST', '/dev/clock/advance', { body: { days } }),
    /** Waits for a code that has not been read yet. */
    async nextCode(email: string) {
      let code = '';
      await expect(async () => {
        code = (await inbox(email))[0]?.text.match(/\d{6}/)?.[0] ?? '';
        expect(code !== '' && !readCodes.has(code), `a new code for ${email}`).toBe(true);
      }).toPass({ timeout: 15_000 });
      readCodes.add(code);
      return code;
    },
  };
}

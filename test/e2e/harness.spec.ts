import { DAY_MS } from '@cahier/server/clock';
import { expect, test } from '../support/fixtures.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';

// Every journey relies on these checks, so each is seen to fail when it should.

test.describe('the journeys’ own checks', { tag: '@production' }, () => {
  test('an error in the console of any device is caught', async ({ newDevice, consoleErrors }) => {
    const device = await newDevice();
    await device.evaluate(() => console.error('planted'));
    await expect.poll(consoleErrors.unexpected).toEqual([expect.stringContaining('planted')]);
    consoleErrors.allow(/planted/);
  });

  test('content cut off at the edge is caught, unless it scrolls within itself', async ({ page }) => {
    const wide = (overflow: string) =>
      `<div style="overflow: ${overflow}"><p style="width: 600px">Trop large</p></div>`;
    await page.setContent(wide('auto'));
    await expectNoSidewaysScroll(page);
    await page.setContent(wide('hidden'));
    await expect(expectNoSidewaysScroll(page)).rejects.toThrow('Trop large');
  });

  test('skipping days moves the clock of this journey’s devices alone', async ({ backend, newDevice }) => {
    const offsetSeenBy = async (options = {}) => {
      const device = await newDevice(options);
      const response = await device.goto(`${process.env.E2E_API_URL ?? ''}/api/dev/clock`);
      return (await response.json()).offsetMs;
    };
    await backend.advanceDays(3);
    expect(await offsetSeenBy()).toBe(3 * DAY_MS);
    expect(await offsetSeenBy({ extraHTTPHeaders: {} })).toBe(0);
  });

  test('a code is read from the dev inbox', async ({ backend }) => {
    const { user } = await backend.createAccount();
    await backend.call('POST', '/auth/codes', { body: { email: user.email, purpose: 'signIn' } });
    const body = { email: user.email, code: await backend.nextCode(user.email) };
    expect(await backend.call('POST', '/auth/sign-in-with-code', { body })).toMatchObject({ user });
  });
});

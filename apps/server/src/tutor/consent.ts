import type { Consent } from '@cahier/core/api/tutor';
import { mayConsent } from '@cahier/core/tutor/consent';
import type { Services } from '../services.ts';
import { tutorRefusal } from './refusals.ts';

/** A change of provider asks everyone again. With the tutor off, a consent still shows, so that it can be withdrawn. */
export async function hasConsented({ db, answerer }: Services, userId: string): Promise<boolean> {
  const consent = await db.selectFrom('aiConsents').select('provider').where('userId', '=', userId).executeTakeFirst();
  return consent !== undefined && (!answerer || consent.provider === answerer.provider);
}

export async function giveConsent({ db, clock, answerer }: Services, userId: string, consent: Consent): Promise<void> {
  if (consent.provider !== answerer?.provider || !mayConsent(consent.ageBand, consent.parentAgrees)) {
    throw tutorRefusal('consent_refused');
  }
  const row = { ...consent, userId, givenAt: clock.now() };
  await db
    .insertInto('aiConsents')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

/** The questions go with it. The day's count stays, or withdrawing would refill it. */
export function withdrawConsent({ db }: Services, userId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('aiConsents').where('userId', '=', userId).execute();
    await transaction.deleteFrom('aiRequests').where('userId', '=', userId).execute();
  });
}

import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@cahier/core/accounts/credentials';
import type { CodePurpose, CodeSignIn } from '@cahier/core/api/accounts';
import { sql } from 'kysely';
import { later, MINUTE_MS } from '../clock.ts';
import type { Services } from '../services.ts';
import { keyedHash } from './keyed-hash.ts';
import { refusal } from './refusals.ts';

const MAX_TRIES = 5;

/** Replaces any earlier code for that address and purpose. */
export async function issueCode({ db, clock, secret }: Services, email: string, purpose: CodePurpose): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: keyedHash(secret, email, purpose, code),
    tries: 0,
    expiresAt: later(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('codes')
    .values({ emailHash: keyedHash(secret, email), purpose, ...fresh })
    .onConflict((conflict) => conflict.columns(['emailHash', 'purpose']).doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up, or throws. The try is counted first, so simultaneous guesses get no more than the others. */
export async function redeemCode(
  { db, clock, secret }: Services,
  purpose: CodePurpose,
  { email, code }: CodeSignIn,
): Promise<void> {
  const key = { emailHash: keyedHash(secret, email), purpose };
  const { numUpdatedRows } = await db
    .updateTable('codes')
    .set({ tries: sql`tries + 1` })
    .where((row) => row.and(key))
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!numUpdatedRows) throw refusal('wrong_code');

  const { numDeletedRows } = await db
    .deleteFrom('codes')
    .where((row) => row.and({ ...key, codeHash: keyedHash(secret, email, purpose, code) }))
    .executeTakeFirst();
  if (!numDeletedRows) throw refusal('wrong_code');
}

export async function cancelCodes({ db, secret }: Services, email: string): Promise<void> {
  await db.deleteFrom('codes').where('emailHash', '=', keyedHash(secret, email)).execute();
}

import { normaliseEmail } from '@cahier/core/accounts/credentials';
import { setAuthor } from '../accounts/users.ts';
import type { Database } from '../database/database.ts';
import { StartupError } from '../startup-error.ts';
import { renewEpoch } from '../sync/epoch.ts';

const USAGE = 'Usage: npm run operator -- grant-author EMAIL | revoke-author EMAIL | list-authors | after-restore';

/** What only someone with the database's address may do. A command gives the text to print. */
export function readCommand([name, email]: string[]): (db: Database) => Promise<string> {
  if (name === 'grant-author' && email) return (db) => changeAuthor(db, normaliseEmail(email), true);
  if (name === 'revoke-author' && email) return (db) => changeAuthor(db, normaliseEmail(email), false);
  if (name === 'list-authors') return listAuthors;
  if (name === 'after-restore') return afterRestore;
  throw new StartupError(USAGE);
}

async function changeAuthor(db: Database, email: string, isAuthor: boolean): Promise<string> {
  const hasAccount = await setAuthor(db, email, isAuthor);
  if (!hasAccount) throw new StartupError(`${email} has no account: create it in the app first.`);
  return `${email} is ${isAuthor ? 'now' : 'no longer'} an author.`;
}

async function listAuthors(db: Database): Promise<string> {
  const authors = await db.selectFrom('users').select('email').where('isAuthor', '=', true).orderBy('email').execute();
  return authors.map(({ email }) => email).join('\n') || 'No account is an author.';
}

async function afterRestore(db: Database): Promise<string> {
  await renewEpoch(db);
  return 'Each device will send all its records again at its next sync.';
}

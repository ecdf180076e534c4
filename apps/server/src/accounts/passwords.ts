import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

/** OWASP's figures for Argon2id, which is the library's default variant. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
/** Each hash in progress holds `memoryCost`, and a thread of the pool that file reads and compression share. */
const limitHashes = pLimit(1);

// Keyboards differ on whether "é" is one code point or two.
const normalise = (password: string): string => password.normalize('NFKC');

export function hashPassword(password: string): Promise<string> {
  return limitHashes(() => hash(normalise(password), COST));
}

/** Takes as long with no hash as with one, so that timing does not tell which addresses have an account. */
export async function isRightPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return limitHashes(() => verify(passwordHash, normalise(password)));
  await hashPassword(password);
  return false;
}

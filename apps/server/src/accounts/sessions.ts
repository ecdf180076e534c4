import { createHash, randomBytes, subtle } from 'node:crypto';
import type { Session } from '@cahier/core/api/accounts';
import { jwtVerify, SignJWT } from 'jose';
import { CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DAY_MS, later } from '../clock.ts';
import type { Services } from '../services.ts';
import { refusal } from './refusals.ts';
import { toAccount, type User } from './users.ts';

/** Counted from the last use, and longer than the summer holidays. */
const LIFETIME_MS = 180 * DAY_MS;
const VERIFIED_TOKENS = 20_000;

/** Nearly every request runs it, so it is written out rather than built each time. */
const FIND_SESSION = `
  select id, email, is_author, created_at, expires_at
  from sessions left join users on id = user_id
  where id_hash = $1`;
type SessionRow = (User | { id: null }) & { expiresAt: Date };

export interface ActiveSession {
  id: string;
  user: User;
}

export interface Sessions {
  open(user: User): Promise<Session>;
  /** Throws a 401, or a 410 when the account was deleted. */
  read(token: string): Promise<ActiveSession>;
  /** A token that carries the user's present author flag. The session's earlier tokens stay valid. */
  sign(session: ActiveSession): Promise<Session>;
  close(session: ActiveSession): Promise<void>;
}

const hashOf = (sessionId: string): string => createHash('sha256').update(sessionId).digest('base64url');

export function createSessions({ db, clock, secret }: Pick<Services, 'db' | 'clock' | 'secret'>): Sessions {
  const key = subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  async function sign({ id, user }: ActiveSession): Promise<Session> {
    // The flag is for the app's route guard alone: the server reads it from the database.
    const claims = { sub: user.id, sid: id, isAuthor: user.isAuthor };
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(await key);
    return { token, user: toAccount(user) };
  }

  async function open(user: User): Promise<Session> {
    const id = randomBytes(32).toString('base64url');
    const expiresAt = later(clock.now(), LIFETIME_MS);
    await db
      .insertInto('sessions')
      .values({ idHash: hashOf(id), userId: user.id, expiresAt })
      .execute();
    return sign({ id, user });
  }

  // A signature that was good stays good, and checking it costs as much as the rest of a request.
  const verified = new LRUCache<string, { id: string; idHash: string }>({ max: VERIFIED_TOKENS });

  async function verify(token: string): Promise<{ id: string; idHash: string }> {
    const { payload } = await jwtVerify<{ sid: string }>(token, await key, { algorithms: ['HS256'] }).catch(() => {
      throw refusal('unauthenticated');
    });
    const session = { id: payload.sid, idHash: hashOf(payload.sid) };
    verified.set(token, session);
    return session;
  }

  async function read(token: string): Promise<ActiveSession> {
    const { id, idHash } = verified.get(token) ?? (await verify(token));
    const { rows } = await db.executeQuery<SessionRow>(CompiledQuery.raw(FIND_SESSION, [idHash]));
    const [found] = rows;
    if (!found || found.expiresAt <= clock.now()) throw refusal('unauthenticated');
    if (found.id === null) throw refusal('account_deleted');

    const { expiresAt, ...user } = found;
    const renewed = later(clock.now(), LIFETIME_MS);
    // At most one write a day.
    if (renewed > later(expiresAt, DAY_MS)) {
      await db.updateTable('sessions').set({ expiresAt: renewed }).where('idHash', '=', idHash).execute();
    }
    return { id, user };
  }

  async function close({ id }: ActiveSession): Promise<void> {
    await db.deleteFrom('sessions').where('idHash', '=', hashOf(id)).execute();
  }

  return { open, read, sign, close };
}

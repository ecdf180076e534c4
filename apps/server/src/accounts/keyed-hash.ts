import { createHmac } from 'node:crypto';

/** Codes and addresses are few enough to guess, so a plain hash would not hide them in a stolen database. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

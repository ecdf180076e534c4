import { randomBytes } from 'node:crypto';
import { newId } from '@cahier/core/authoring/new-id';

/** A permanent id made of the words of `name` and a random suffix. */
export function createId(name: string): string {
  return newId(name, randomBytes(6).toString('hex'));
}

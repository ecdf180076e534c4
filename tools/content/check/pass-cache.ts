import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Job } from './find-faults.ts';

export interface PassCache {
  has: (job: Job) => boolean;
  add: (job: Job) => Promise<void>;
}

const hashOf = (value: unknown) => createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 32);

/** A pass is an empty file named by its hash, so that runs side by side need no lock. */
export async function openPassCache(directory: string, checksFingerprint: string): Promise<PassCache> {
  await mkdir(directory, { recursive: true });
  const pathOf = ({ item, seeds }: Job) =>
    join(directory, hashOf([checksFingerprint, item, item.type === 'drill' && seeds]));
  return { has: (job) => existsSync(pathOf(job)), add: (job) => writeFile(pathOf(job), '') };
}

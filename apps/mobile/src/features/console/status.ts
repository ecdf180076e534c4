import type { Status } from '@cahier/core/api/authoring';

/** Some version of it is published, whether or not that is its latest draft. */
export function isLive(status: Status): boolean {
  return status === 'published' || status === 'edited';
}

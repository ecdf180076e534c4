const FIRST_DELAY_MS = 2000;

/** Doubles with each failure. `jitter`, from 0 to 1, keeps devices that failed together from retrying together. */
export function backOffMs(failures: number, longestMs: number, jitter: number): number {
  return Math.min(longestMs, FIRST_DELAY_MS * 2 ** (failures - 1)) * (0.5 + jitter / 2);
}

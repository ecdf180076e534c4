export const SYNC_LIMITS = {
  writesPerRequest: 100,
  recordsPerWrite: 500,
  /** Of JSON. At three bytes each at most, a request stays under 1 MB. */
  charactersPerRequest: 300_000,
  recordsPerPage: 500,
  /** About ten times what three heavy years leave. */
  recordsPerUser: 150_000,
  attemptsPerSkillAndDay: 1000,
  charactersPerAnswer: 500,
} as const;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** For a clock that can jump. Returns the way to stop listening. */
  subscribe?(listener: () => void): () => void;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Stops a command for a reason that its user can fix. The message is one sentence, shown with no stack trace. */
export class StartupError extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

/** Each kind keeps its own place, so that redoing a mistake does not end a session left half done. */
export const SESSION_KINDS = ['daily', 'placement', 'mistakes'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export function sessionHref(kind: SessionKind): string {
  return `/session/${kind}`;
}

export function classTestHref(id: string): string {
  return `/class-test/${id}`;
}

/** Without an id, the form plans a new test. */
export function classTestFormHref(id?: string): string {
  return id ? `/class-test?id=${id}` : '/class-test';
}

/** Something that the author must change. It unwinds the layout, and leaves `compileFigure` as a problem. */
export class Fault extends Error {
  line: number | undefined;
}

export function refuse(message: string): never {
  throw new Fault(message);
}

/** Runs `work`, and blames this line for a fault that has no line yet. */
export function atLine<T>(line: { number: number }, work: () => T): T {
  try {
    return work();
  } catch (error) {
    if (error instanceof Fault) error.line ??= line.number;
    throw error;
  }
}

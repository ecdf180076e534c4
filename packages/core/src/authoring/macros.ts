/** A macro takes as many arguments as the highest `#n` of its body. */
export function arityOf(body: string): number {
  return Math.max(0, ...[...body.matchAll(/#([1-9])/g)].map(([, digit]) => Number(digit)));
}

/** A use of the macro, to show it or try it: `\Coord{a}{b}`. */
export function sampleCall(name: string, body: string): string {
  return `\\${name}${[...'abcdefghi'.slice(0, arityOf(body))].map((letter) => `{${letter}}`).join('')}`;
}

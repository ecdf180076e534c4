/** The uploaded images that a body shows, each with its line. */
export function imagesIn(body: string): { id: string; line: number }[] {
  return body
    .split('\n')
    .flatMap((text, index) =>
      [...text.matchAll(/\]\(image:([\w.-]+)\)/g)].map(([, id = '']) => ({ id, line: index + 1 })),
    );
}

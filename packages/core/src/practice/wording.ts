/** A sentence, in Markdown with TeX, for every code of a tagged union. */
export type Wording<Coded extends { code: string }> = {
  [Code in Coded['code']]: string | ((details: Coded & { code: Code }) => string);
};

export function word<Coded extends { code: string }>(wording: Wording<Coded>, coded: NoInfer<Coded>): string {
  const sentence = wording[coded.code as Coded['code']];
  return typeof sentence === 'string' ? sentence : sentence(coded);
}

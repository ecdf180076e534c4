/** Lower case without accents, so that "Réponse", "reponse" and "RÉPONSE" are one word. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Finds a word in a table of French keywords, whatever its accents and case. */
export function keywordReader<Key extends string>(keywords: Record<Key, string>): (word: string) => Key | undefined {
  const keys = new Map(Object.entries<string>(keywords).map(([key, keyword]) => [fold(keyword), key as Key]));
  return (word) => keys.get(fold(word));
}

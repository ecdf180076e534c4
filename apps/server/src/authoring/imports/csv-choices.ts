const CHOICE_LETTERS = 'ABCDEF';

/**
 * The indices in `choices` that the answer cell `key` designates: by text, by number from 1, or by letters (`A, C`).
 * A key that designates no choice, or whose readings disagree, is added to `faults`.
 */
export function findRightChoices(key: string, choices: string[], faults: string[]): number[] {
  const byText = choices.includes(key) ? [choices.indexOf(key)] : [];
  const byPosition = readPositions(key);
  const readings = [byText, byPosition].filter(
    (indices) => indices.length > 0 && indices.every((index) => choices[index]),
  );
  const [indices = []] = readings;
  if (readings.length === 0) faults.push(`« ${key} » ne désigne aucun des choix : écrire la lettre du bon (A, B…).`);
  if (readings.some((other) => other.join() !== indices.join()))
    faults.push(`« ${key} » peut être le texte d’un choix ou le rang d’un autre : écrire la lettre du bon (A, B…).`);
  return indices;
}

function readPositions(key: string): number[] {
  if (/^\d$/.test(key)) return [Number(key) - 1];
  const letters = key.toUpperCase().split(/\s*[,;]\s*|\s+ET\s+/);
  return letters.map((letter) => [...CHOICE_LETTERS].indexOf(letter));
}

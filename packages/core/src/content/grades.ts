export const GRADES = ['first', 'secondSpec', 'finalSpec'] as const;
export type Grade = (typeof GRADES)[number];

/** Mind the false friend: `first` is the first year of lycée, which is Seconde, not Première. */
export const GRADE_NAMES: Record<Grade, string> = {
  first: 'Seconde',
  secondSpec: 'Première',
  finalSpec: 'Terminale',
};

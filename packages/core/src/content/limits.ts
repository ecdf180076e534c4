export const CONTENT_LIMITS = {
  bodyCharacters: 40_000,
  titleCharacters: 120,
  minutes: 240,
  questions: 40,
  choices: 8,
  fields: 12,
} as const;

/** Ids go into addresses and file names. */
export const ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,79}$/;
export const ID_RULE =
  'Un identifiant ne contient que des minuscules sans accent, des chiffres et des tirets (80 au plus).';

const BRACES = 'Les accolades ne sont pas équilibrées.';
const DELIMITERS = 'Chaque \\left demande un \\right, suivis chacun d’un délimiteur.';
const ENVIRONMENT = 'Chaque \\begin demande un \\end du même nom.';
const SCRIPT = 'Il manque un exposant ou un indice après ^ ou _, ou ses accolades.';

const EXPLANATIONS: Record<string, string> = {
  MissingCloseBrace: BRACES,
  ExtraOpenMissingClose: BRACES,
  ExtraCloseMissingOpen: BRACES,
  ExtraLeftMissingRight: DELIMITERS,
  MissingLeftExtraRight: DELIMITERS,
  MissingOrUnrecognizedDelim: DELIMITERS,
  ExtraMiddle: DELIMITERS,
  EnvMissingEnd: ENVIRONMENT,
  EnvBadEnd: ENVIRONMENT,
  MissingBeginExtraEnd: ENVIRONMENT,
  MissingScript: SCRIPT,
  MissingOpenForSup: SCRIPT,
  MissingOpenForSub: SCRIPT,
  DoubleExponent: 'Deux exposants se suivent : ajoute des accolades.',
  DoubleExponentPrime: 'Un prime suit un exposant : ajoute des accolades.',
  DoubleSubscripts: 'Deux indices se suivent : ajoute des accolades.',
  MissingArgFor: 'Il manque un argument à COMMAND.',
  MissingDimOrUnits: 'COMMAND attend une longueur, comme 1em.',
  MathMacro: 'COMMAND ne s’écrit pas dans \\text.',
  MathModeOnly: '^ et _ ne s’écrivent pas dans \\text.',
  Misplaced: '& et \\hline ne s’écrivent que dans un tableau ou un alignement.',
  UndefinedControlSequence: 'COMMAND ne s’écrit pas à cet endroit.',
};

/** MathJax's own messages are English. */
export function explainError({ id, message }: { id: string; message: string }): string {
  const command = /\\[a-zA-Z]+/.exec(message)?.[0] ?? 'une commande';
  return EXPLANATIONS[id]?.replace('COMMAND', command) ?? 'La formule est mal formée.';
}

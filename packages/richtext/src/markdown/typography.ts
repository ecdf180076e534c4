const NO_BREAK_SPACE = '\u00A0';

const UNBREAKABLE = / (?=[;:!?%€])/g;
const AFTER_NUMBER = /(\d) (?=\d{3}(?!\d)|(?:[kcdm]?[mLg]|h|min|s|°C)(?![a-zà-ÿ’]))/g;

/** Curly apostrophes, and no line break before high punctuation, inside guillemets or within a quantity. */
export function applyFrenchTypography(text: string): string {
  return text
    .replaceAll("'", '’')
    .replaceAll('...', '…')
    .replaceAll('\u202F', NO_BREAK_SPACE)
    .replace(UNBREAKABLE, NO_BREAK_SPACE)
    .replace(AFTER_NUMBER, `$1${NO_BREAK_SPACE}`)
    .replace(/«\s?/g, `«${NO_BREAK_SPACE}`)
    .replace(/\s?»/g, `${NO_BREAK_SPACE}»`);
}

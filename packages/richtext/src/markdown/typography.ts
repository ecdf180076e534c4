const NO_BREAK_SPACE = '\u00A0';

const UNBREAKABLE = / (?=[;:!?%€])/g;
const UNIT = '(?:[kcdm]?[mLg]|h|min|s|°C)(?![a-zà-ÿ’])';
const AFTER_NUMBER = new RegExp(`(\\d) (?=\\d{3}(?!\\d)|${UNIT})`, 'g');
/** A text that starts with a space and a unit follows a formula, as in `$AB = 80$ m`. */
const AFTER_FORMULA = new RegExp(`^ (?=${UNIT})`);

/** Curly apostrophes, and no line break before high punctuation, inside guillemets or within a quantity. */
export function applyFrenchTypography(text: string): string {
  return text
    .replaceAll("'", '’')
    .replaceAll('...', '…')
    .replaceAll('\u202F', NO_BREAK_SPACE)
    .replace(UNBREAKABLE, NO_BREAK_SPACE)
    .replace(AFTER_NUMBER, `$1${NO_BREAK_SPACE}`)
    .replace(AFTER_FORMULA, NO_BREAK_SPACE)
    .replace(/«\s?/g, `«${NO_BREAK_SPACE}`)
    .replace(/\s?»/g, `${NO_BREAK_SPACE}»`);
}

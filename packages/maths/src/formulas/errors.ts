/** A fault in an author's formula, worded in French for them. */
export class FormulaError extends Error {}

/** The formula is well written but has no value for these numbers, as with a division by zero. */
export class UndefinedValue extends FormulaError {}

/** The formula cannot go on with a letter in place of a number. */
export class NeedsNumber extends FormulaError {}

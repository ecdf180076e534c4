export type ReadErrorCode =
  | 'empty'
  | 'tooLong'
  | 'tooDeep'
  | 'unknownSymbol'
  | 'unknownWord'
  /** A comma that is not a decimal one: values are separated by `;`. */
  | 'strayComma'
  /** `3+`, `sqrt()`, or an empty slot of the keypad. */
  | 'missingOperand'
  /** `2 3`. */
  | 'missingOperator'
  | 'unclosedBracket'
  /** A known symbol in a place where it means nothing, such as a bracket that was never opened. */
  | 'unexpectedSymbol';

export interface ReadError {
  code: ReadErrorCode;
  /** An index into the text, from 0. */
  position: number;
  /** What stands there. Empty at the end of the text. */
  text: string;
}

/** Unwinds the reader. It never leaves `readMaths`. */
export class ReadFailure extends Error {
  readonly error: ReadError;

  constructor(code: ReadErrorCode, position: number, text = '') {
    super(code);
    this.error = { code, position, text };
  }
}

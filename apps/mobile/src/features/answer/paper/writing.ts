import { createContext } from 'react';

/** What the paper needs of the screen around it. */
interface Writing {
  /** Brings the keypad up. */
  startWriting?: () => void;
  submit?: () => void;
  /** Goes up each time the student asks to write, so that the line comes into sight above the keypad. */
  requests?: number;
}

export const WritingContext = createContext<Writing>({});

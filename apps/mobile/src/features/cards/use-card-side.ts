import { useState } from 'react';

/** Each new `turn` starts on the front of the card. */
export function useCardSide(turn: string): { flipped: boolean; onFlip: () => void } {
  const [flippedTurn, setFlippedTurn] = useState<string>();
  return { flipped: flippedTurn === turn, onFlip: () => setFlippedTurn(turn) };
}

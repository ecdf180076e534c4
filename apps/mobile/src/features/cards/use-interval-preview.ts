import { previewIntervals, type Rating } from '@cahier/core/study/scheduling';
import { useMemo } from 'react';
import { useDevice } from '../../data/device-context';
import { useToday } from '../../data/use-today';

/** In days. It does not subscribe to the records, or the labels would change as the rating is stored. */
export function useIntervalPreview(cardId: string): Record<Rating, number> {
  const { store } = useDevice();
  const today = useToday();
  return useMemo(() => previewIntervals(store.getState().study.records.cards[cardId], today), [store, cardId, today]);
}

import { useState } from 'react';
import { useDeviceFields } from '../../data/device-context';
import { usePacks } from '../../data/packs/use-pack';
import { useReviewQueue } from '../../data/records/use-review-queue';
import { type Sitting, useSitting } from './use-sitting';

const PRELOADED_CARD_COUNT = 5;

interface ReviewSitting {
  sitting: Sitting;
  /** The cards left out because their packs could not be loaded. */
  unavailableCount: number;
  retry: () => void;
}

/** Today's cards. They can span dozens of chapters, so a pack is loaded only shortly before its first card. */
export function useReviewSitting(): ReviewSitting {
  const queue = useReviewQueue();
  const chapterIds = queue.map(({ chapterId }) => chapterId);
  // It only grows: a chapter leaves the queue with its last rating, but a second look still needs its pack.
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const { packs, unavailable, retry } = usePacks(requestedIds);
  const settledIds = [...packs.map(({ chapterId }) => chapterId), ...unavailable];
  const sitting = useSitting(queue, packs, new Set(chapterIds.filter((id) => !settledIds.includes(id))));

  // Requesting these at once makes them fail at once, so that their cards are not counted as remaining.
  const missingOfflineIds = useDeviceFields((state) => chapterIds.filter((id) => !state.online && !state.packs[id]));
  const nextCards = sitting.remaining.slice(0, sitting.card ? PRELOADED_CARD_COUNT : 1);
  const neededIds = new Set([...requestedIds, ...missingOfflineIds, ...nextCards.map(({ chapterId }) => chapterId)]);
  if (neededIds.size > requestedIds.length) setRequestedIds([...neededIds]);

  return { sitting, unavailableCount: chapterIds.filter((id) => unavailable.includes(id)).length, retry };
}

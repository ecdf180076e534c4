import type { Flashcard } from '@cahier/core/content/items';
import type { OpenPack } from '@cahier/core/content/pack';
import { afterRating, type QueuedCard } from '@cahier/core/study/review-queue';
import type { Rating } from '@cahier/core/study/scheduling';
import { useState } from 'react';
import { useRecords } from '../../data/records/use-records';
import { useSave } from '../../data/records/use-save';
import { useStableHandler } from '../../ui/use-stable-handler';

export interface Sitting {
  /** The card on show. Undefined while its pack is loading, and once the sitting is over. */
  card: Flashcard | undefined;
  /** Starts with the card on show. */
  remaining: QueuedCard[];
  /** The card on show has never been rated. */
  isNew: boolean;
  ratedCount: number;
  rate: (rating: Rating) => void;
}

/**
 * Goes through the cards of `queue` that `packs` hold. The queue may change meanwhile, since cards can be rated on
 * another screen or another device. The cards of `pendingChapterIds`, whose packs are yet to load, keep their turn.
 */
export function useSitting(queue: QueuedCard[], packs: OpenPack[], pendingChapterIds?: ReadonlySet<string>): Sitting {
  const save = useSave();
  const [ratedIds, setRatedIds] = useState<string[]>([]);
  const [secondLooks, setSecondLooks] = useState<QueuedCard[]>([]);
  // The card stays on show until its rating is stored, and for good if that fails.
  const [whileSaving, setWhileSaving] = useState<Pick<Sitting, 'remaining' | 'isNew'>>();

  const cards = packs.flatMap((pack) => pack.items.filter((item) => item.type === 'card'));
  const atHand = new Set(cards.map(({ id }) => id));
  const unrated = queue.filter(({ cardId }) => !ratedIds.includes(cardId));
  const isAvailable = ({ cardId, chapterId }: QueuedCard) => atHand.has(cardId) || pendingChapterIds?.has(chapterId);
  const remaining = whileSaving?.remaining ?? [...unrated, ...secondLooks].filter(isAvailable);
  const card = cards.find(({ id }) => id === remaining[0]?.cardId);
  const isUnrated = useRecords((records) => card !== undefined && !(card.id in records.cards));
  const isNew = whileSaving?.isNew ?? isUnrated;

  async function saveRating(rating: Rating): Promise<void> {
    if (!card || whileSaving) return;
    setWhileSaving({ remaining, isNew });
    if (await save({ type: 'rateCard', cardId: card.id, rating })) {
      setRatedIds([...ratedIds, card.id]);
      setSecondLooks(afterRating(remaining, rating).filter(({ isSecondLook }) => isSecondLook));
    }
    setWhileSaving(undefined);
  }

  const rate = useStableHandler((rating: Rating) => void saveRating(rating));
  return { card, remaining, isNew, ratedCount: ratedIds.length, rate };
}

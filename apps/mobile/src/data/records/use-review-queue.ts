import { type QueuedCard, reviewQueue } from '@cahier/core/study/review-queue';
import { useMemo } from 'react';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useTier } from '../entitlement/use-tier';
import { useToday } from '../use-today';
import { useRecords } from './use-records';

/** Today's cards: those due, then the new ones. */
export function useReviewQueue(): QueuedCard[] {
  const chapters = useCatalogue().data?.chapters;
  const records = useRecords();
  const tier = useTier();
  const today = useToday();
  return useMemo(() => reviewQueue(chapters ?? [], records, tier, today), [chapters, records, tier, today]);
}

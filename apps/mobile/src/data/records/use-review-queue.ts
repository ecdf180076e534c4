import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { type QueuedCard, reviewQueue } from '@cahier/core/study/review-queue';
import memoizeOne from 'memoize-one';
import { useCatalogue } from '../catalogue/use-catalogue';
import { useTier } from '../entitlement/use-tier';
import { useToday } from '../use-today';
import { useRecords } from './use-records';

const NO_CHAPTERS: CatalogueChapter[] = [];

// The tab bar, Home and Review are all mounted at once, and would each work it out after every rating.
const sharedQueue = memoizeOne(reviewQueue);

/** Today's cards: those due, then the new ones. */
export function useReviewQueue(): QueuedCard[] {
  return sharedQueue(useCatalogue().data?.chapters ?? NO_CHAPTERS, useRecords(), useTier(), useToday());
}

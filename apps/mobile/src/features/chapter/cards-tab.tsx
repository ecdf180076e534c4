import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { chapterProgress } from '@cahier/core/study/progress';
import { accessibleCards, chapterQueue } from '@cahier/core/study/review-queue';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-today';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/states';
import { cardStrings } from '../cards/strings';
import { ITEM_ICONS } from '../content/item-icons';
import { deckHref } from '../content/links';
import { LockedRest } from './locked-rest';
import { chapterStrings } from './strings';

function useDeck(chapter: CatalogueChapter) {
  const tier = useTier();
  const records = useRecords();
  const today = useToday();
  const { done, total } = chapterProgress(chapter, records, tier).cards;
  const openCount = accessibleCards([chapter], tier).length;
  const waitingCount = chapterQueue(chapter, records, tier, today).length;
  return { openCount, waitingCount, masteredCount: done, lockedCount: total - openCount };
}

export function CardsTab({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  const { allDone } = useStrings(cardStrings);
  const { openCount, waitingCount, masteredCount, lockedCount } = useDeck(chapter);
  const summary =
    waitingCount > 0
      ? { icon: ITEM_ICONS.card, title: t.cardsToSee(waitingCount) }
      : { icon: CircleCheck, title: allDone, tone: 'right' as const };
  return (
    <>
      {openCount > 0 && (
        <EmptyState {...summary} message={t.cardsBody}>
          <Chip tone="neutral" label={t.cardsKnown(masteredCount, openCount)} />
        </EmptyState>
      )}
      {lockedCount > 0 && <LockedRest title={t.cards(lockedCount)} href={deckHref(chapter.id)} />}
    </>
  );
}

export function CardsAction({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  const { runThrough } = useStrings(cardStrings);
  const { openCount, waitingCount } = useDeck(chapter);
  return (
    <>
      {waitingCount < openCount && (
        <Button variant="secondary" label={runThrough} onPress={() => router.push(deckHref(chapter.id, 'all'))} />
      )}
      {waitingCount > 0 && <Button label={t.reviewCards} onPress={() => router.push(deckHref(chapter.id))} />}
    </>
  );
}

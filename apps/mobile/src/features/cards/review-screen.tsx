import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { startedChapters } from '@cahier/core/study/progress';
import { accessibleCards } from '@cahier/core/study/review-queue';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useSession } from '../../data/session/use-session';
import { useOnline } from '../../data/use-online';
import { useToday } from '../../data/use-today';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { ErrorState, LoadingState, OfflineState } from '../../ui/states';
import { ITEM_ICONS } from '../content/item-icons';
import { deckHref } from '../content/links';
import { NotReady } from '../content/not-ready';
import { AllDone } from './all-done';
import { CardScreen } from './card-screen';
import { cardStrings } from './strings';
import { useReviewSitting } from './use-review-sitting';

export function ReviewScreen(): ReactNode {
  const today = useToday();
  const { user } = useSession();
  // The tab stays mounted, so midnight or another student must start a new sitting.
  return <TodaysReview key={`${today}/${user?.id}`} />;
}

function TodaysReview(): ReactNode {
  const t = useStrings(cardStrings);
  const catalogue = useCatalogue();
  const online = useOnline();
  const { sitting, unavailableCount, retry } = useReviewSitting();
  if (sitting.card) return <CardScreen title={t.title} sitting={sitting} card={sitting.card} />;

  function whyNoCard(): ReactNode {
    if (catalogue.status !== 'ready') return <NotReady {...catalogue} />;
    if (sitting.remaining.length > 0) return <LoadingState />;
    const Failure = online ? ErrorState : OfflineState;
    if (unavailableCount > 0) return <Failure message={t.unavailable(unavailableCount)} onRetry={retry} />;
    return (
      <>
        <AllDone chapters={catalogue.data.chapters} />
        <Decks chapters={catalogue.data.chapters} />
      </>
    );
  }

  return <Screen title={t.title}>{whyNoCard()}</Screen>;
}

function Decks({ chapters }: { chapters: CatalogueChapter[] }): ReactNode {
  const t = useStrings(cardStrings);
  const tier = useTier();
  const started = useRecords((records) => startedChapters(chapters, records));
  const decks = started.filter((chapter) => accessibleCards([chapter], tier).length > 0);
  if (decks.length === 0) return null;
  return (
    <List title={t.runThroughChapter}>
      {decks.map(({ id, title }) => (
        <Row key={id} icon={ITEM_ICONS.card} title={title} onPress={() => router.push(deckHref(id, 'all'))} />
      ))}
    </List>
  );
}

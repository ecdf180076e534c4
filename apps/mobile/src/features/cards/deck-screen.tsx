import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { OpenPack } from '@cahier/core/content/pack';
import { accessibleCards, chapterQueue } from '@cahier/core/study/review-queue';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-today';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { ChapterGate } from '../content/gates';
import { chapterHref } from '../content/links';
import { AllDone } from './all-done';
import { CardScreen } from './card-screen';
import { cardStrings } from './strings';
import { useSitting } from './use-sitting';

/** One chapter's cards: those that are due or new, or `all` of them. */
export function DeckScreen({ chapterId, all }: { chapterId: string; all: boolean }): ReactNode {
  return (
    <ChapterGate chapterId={chapterId} needs="card">
      {(open) => <Deck {...open} all={all} />}
    </ChapterGate>
  );
}

function Deck({ chapter, pack, all }: { chapter: CatalogueChapter; pack: OpenPack; all: boolean }): ReactNode {
  const t = useStrings(cardStrings);
  const tier = useTier();
  const records = useRecords();
  const today = useToday();
  const sitting = useSitting(all ? accessibleCards([chapter], tier) : chapterQueue(chapter, records, tier, today), [
    pack,
  ]);
  const parent = chapterHref(chapter.id, 'cards');
  const header = <Header leave="close" title={t.title} fallback={parent} />;

  if (sitting.card) return <CardScreen header={header} sitting={sitting} card={sitting.card} />;
  return (
    <Screen header={header} footer={<Button label={t.finish} onPress={() => goBack(parent)} />}>
      <AllDone chapters={[chapter]} />
    </Screen>
  );
}

import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { hasStudied } from '@cahier/core/study/progress';
import { NO_RECORDS } from '@cahier/core/study/records';
import type { ReactNode } from 'react';
import { useItemSummary } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords, useSetting } from '../../data/records/use-records';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { HeroCard } from '../../ui/hero-card';
import { isWhollyFree, nextToDo, studyPath } from '../content/course-order';
import { useOpenItem } from '../content/use-open-item';
import { homeStrings } from './strings';

/** A newcomer starts in the free chapter, to meet a success before any padlock. */
export function FirstStep({ chapters }: { chapters: CatalogueChapter[] }): ReactNode {
  const t = useStrings(homeStrings);
  const tier = useTier();
  const studied = useRecords(hasStudied);
  const lastOpened = useItemSummary(useSetting('lastItemId')).data;
  const openItem = useOpenItem();
  const freeChapter = tier === 'free' ? chapters.find(isWhollyFree) : undefined;
  const chapter = freeChapter ?? chapters[0];
  const item = chapter && nextToDo(studyPath(chapter), NO_RECORDS, tier);
  if (studied || lastOpened || !item) return null;
  return (
    <HeroCard
      overline={joinFacts(t.toBegin, freeChapter && t.whollyFree)}
      title={chapter.title}
      subtitle={item.title}
      action={{ label: t.begin, onPress: () => openItem(item, chapter.id) }}
    />
  );
}

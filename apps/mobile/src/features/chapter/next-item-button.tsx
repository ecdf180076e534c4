import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { itemsOfType, nextToDo } from '../content/course-order';
import { useOpenItem } from '../content/use-open-item';
import { chapterStrings } from './strings';

interface Props {
  chapter: CatalogueChapter;
  type: 'lesson' | 'sheet' | 'exercise';
}

export function NextItemButton({ chapter, type }: Props): ReactNode {
  const t = useStrings(chapterStrings);
  const progress = useRecords((records) => records.progress);
  const items = itemsOfType(chapter, type);
  const next = nextToDo(items, { progress }, useTier());
  const openItem = useOpenItem();
  if (!next) return null;
  const labels = items.some((item) => item.id in progress) ? t.carryOn : t.begin;
  return <Button label={labels[type]} onPress={() => openItem(next, chapter.id)} />;
}

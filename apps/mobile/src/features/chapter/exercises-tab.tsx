import { canOpen } from '@cahier/core/content/access';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { LEVELS } from '@cahier/core/content/source';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { itemsOfType, levelOf } from '../content/course-order';
import { ITEM_ICONS } from '../content/item-icons';
import { ItemRow } from '../content/item-row';
import { paywallHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { chapterStrings } from './strings';

export function ExercisesTab({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  // No exam ends the first year, so its hardest exercises prepare for class tests.
  const titles = chapter.grade === 'first' ? { ...t.levels, 3: t.testLevel } : t.levels;
  const exercises = itemsOfType(chapter, 'exercise');
  const groups = LEVELS.map((level) => ({ level, items: exercises.filter((item) => levelOf(item) === level) }));
  return (
    <>
      <DrillEntry chapter={chapter} />
      {groups
        .filter(({ items }) => items.length > 0)
        .map(({ level, items }) => (
          <List key={level} title={titles[level]}>
            {items.map((item) => (
              <ItemRow key={item.id} item={item} chapterId={chapter.id} />
            ))}
          </List>
        ))}
    </>
  );
}

function DrillEntry({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  const { premium } = useStrings(contentStrings);
  const tier = useTier();
  const drills = itemsOfType(chapter, 'drill');
  if (drills.length === 0) return null;

  const locked = !drills.some((drill) => canOpen(drill, tier));
  const href = `/drill/${chapter.id}`;
  return (
    <List tone="ink">
      <Row
        icon={locked ? Lock : ITEM_ICONS.drill}
        title={t.drill}
        subtitle={joinFacts(t.drillBody, locked && premium)}
        onPress={() => router.push(locked ? paywallHref(href) : href)}
      />
    </List>
  );
}

import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { daysBetween } from '@cahier/core/study/days';
import { accessibleCards } from '@cahier/core/study/review-queue';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-today';
import { useStrings } from '../../i18n/strings';
import { goHome } from '../../ui/go-back';
import { EmptyState } from '../../ui/states';
import { contentStrings } from '../content/strings';
import { cardStrings } from './strings';

/** Nothing is due in these chapters: says when something will be. */
export function AllDone({ chapters }: { chapters: CatalogueChapter[] }): ReactNode {
  const t = useStrings(cardStrings);
  const { seeChapters } = useStrings(contentStrings);
  const today = useToday();
  const states = useRecords((records) => records.cards);
  const dueDates = accessibleCards(chapters, useTier())
    .flatMap(({ cardId }) => states[cardId]?.dueDate ?? [])
    .filter((day) => day > today)
    .sort();
  const [next] = dueDates;
  const outlook = next
    ? { message: t.nextDue(dueDates.lastIndexOf(next) + 1, daysBetween(today, next)) }
    : { message: t.noCardsYet, action: { label: seeChapters, onPress: goHome } };
  return <EmptyState icon={CircleCheck} tone="right" title={t.allDone} {...outlook} />;
}

import { canOpen } from '@cahier/core/content/access';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { bestQuizAttempt } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/states';
import { itemsOfType } from '../content/course-order';
import { ITEM_ICONS } from '../content/item-icons';
import { LockedRest } from './locked-rest';
import { chapterStrings } from './strings';

function useQuiz(chapter: CatalogueChapter) {
  const tier = useTier();
  const questions = itemsOfType(chapter, 'question');
  const openCount = questions.filter((question) => canOpen(question, tier)).length;
  return { openCount, lockedCount: questions.length - openCount, href: `/quiz/${chapter.id}` };
}

export function QuizTab({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  const { openCount, lockedCount, href } = useQuiz(chapter);
  const best = useRecords((records) => bestQuizAttempt(chapter.id, records));
  return (
    <>
      {openCount > 0 && (
        <EmptyState icon={ITEM_ICONS.question} title={t.questions(openCount)} message={t.quizBody}>
          {best && <Chip icon={Trophy} tone="highlighter" label={t.bestScore(best.score, best.total)} />}
        </EmptyState>
      )}
      {lockedCount > 0 && <LockedRest title={t.questions(lockedCount)} href={href} />}
    </>
  );
}

export function QuizAction({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(chapterStrings);
  const { openCount, href } = useQuiz(chapter);
  return openCount > 0 && <Button label={t.openQuiz} onPress={() => router.push(href)} />;
}

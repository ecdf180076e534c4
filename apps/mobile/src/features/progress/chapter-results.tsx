import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { bestQuizAttempt, chapterProgress, startedChapters } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { useRecords } from '../../data/records/use-records';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { chapterHref } from '../content/links';
import { NotReady } from '../content/not-ready';
import { contentStrings } from '../content/strings';
import { useCourse } from '../content/use-course';
import { progressStrings } from './strings';

/** Every chapter that the student has started, in any grade. */
export function ChapterResults(): ReactNode {
  const t = useStrings(progressStrings);
  const catalogue = useCatalogue();
  const course = useCourse().data ?? [];
  const records = useRecords();
  if (catalogue.status !== 'ready') return <NotReady {...catalogue} />;

  const started = startedChapters(catalogue.data.chapters, records);
  const toStart = course.filter((chapter) => !started.includes(chapter));
  return (
    <>
      {started.length > 0 && (
        <List title={t.byChapter}>
          {started.map((chapter) => (
            <ChapterResult key={chapter.id} chapter={chapter} />
          ))}
        </List>
      )}
      {toStart.length > 0 && (
        <Text variant="caption" color="soft" align="center">
          {t.notStarted(toStart.length)}
        </Text>
      )}
    </>
  );
}

function ChapterResult({ chapter }: { chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(progressStrings);
  const content = useStrings(contentStrings);
  const records = useRecords();
  const { completion, lessons, exercises, cards } = chapterProgress(chapter, records, useTier());
  const best = bestQuizAttempt(chapter.id, records);
  const hasQuiz = chapter.items.some((item) => item.type === 'question');
  return (
    <Row
      title={chapter.title}
      subtitle={joinFacts(
        lessons.total > 0 && t.lessons(lessons),
        exercises.total > 0 && t.exercises(exercises),
        best ? t.quiz(best.score, best.total) : hasQuiz && t.quizToDo,
        cards.total > 0 && t.cards(cards.done),
      )}
      trailing={<Ring percent={completion} label={content.completion} />}
      onPress={() => router.push(chapterHref(chapter.id))}
    />
  );
}

import type { Student } from '@cahier/core/coach/student';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { chapterProgress } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReviewQueue } from '../../data/records/use-review-queue';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Ring } from '../../ui/ring';
import { isWhollyFree } from '../content/course-order';
import { chapterHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { homeStrings } from './strings';

export function ChapterList({ chapters, student }: { chapters: CatalogueChapter[]; student: Student }): ReactNode {
  const queue = useReviewQueue();
  const themes = [...new Set(chapters.map((chapter) => chapter.theme))];
  return themes.map((theme) => (
    <List key={theme} title={theme}>
      {chapters
        .filter((chapter) => chapter.theme === theme)
        .map((chapter) => (
          <ChapterRow
            key={chapter.id}
            chapter={chapter}
            dueCount={queue.filter((card) => card.chapterId === chapter.id).length}
            student={student}
          />
        ))}
    </List>
  ));
}

interface RowProps {
  chapter: CatalogueChapter;
  dueCount: number;
  student: Student;
}

function ChapterRow({ chapter, dueCount, student }: RowProps): ReactNode {
  const t = useStrings(homeStrings);
  const content = useStrings(contentStrings);
  const { tier, offline } = student.reach;
  const reachable = !offline || chapter.id in offline;
  const { completion } = chapterProgress(chapter, student.records, tier);

  function status(): string {
    if (!reachable) return t.needsConnection;
    if (dueCount > 0) return t.cardsDue(dueCount);
    if (completion === 100) return t.finished;
    if (student.started.includes(chapter)) return t.started;
    return tier === 'free' && isWhollyFree(chapter) ? t.whollyFree : t.fresh;
  }

  return (
    <Row
      leading={<Ring percent={completion} label={content.completion} />}
      title={chapter.title}
      titleColor={reachable ? 'text' : 'soft'}
      subtitle={status()}
      onPress={() => router.push(chapterHref(chapter.id))}
    />
  );
}

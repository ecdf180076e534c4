import type { Student } from '@cahier/core/coach/student';
import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { chapterProgress } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useReviewQueue } from '../../data/records/use-review-queue';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Ring } from '../../ui/ring';
import { useRenderLimit } from '../../ui/use-render-limit';
import { isWhollyFree } from '../content/course-order';
import { chapterHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { homeStrings } from './strings';

const INITIAL_THEME_COUNT = 1;

export function ChapterList({ chapters, student }: { chapters: CatalogueChapter[]; student: Student }): ReactNode {
  const t = useStrings(homeStrings);
  const queue = useReviewQueue();
  const themes = [...new Set(chapters.map((chapter) => chapter.theme))].slice(0, useRenderLimit(INITIAL_THEME_COUNT));
  const { tier, offline } = student.reach;
  const isReachable = (chapter: CatalogueChapter) => !offline || chapter.id in offline;

  function getStatus(chapter: CatalogueChapter, completion: number): string {
    const dueCount = queue.filter((card) => card.chapterId === chapter.id).length;
    if (!isReachable(chapter)) return t.needsConnection;
    if (dueCount > 0) return t.cardsDue(dueCount);
    if (completion === 100) return t.finished;
    if (student.started.includes(chapter)) return t.started;
    return tier === 'free' && isWhollyFree(chapter) ? t.whollyFree : t.fresh;
  }

  function renderRow(chapter: CatalogueChapter): ReactNode {
    const { completion } = chapterProgress(chapter, student.records, tier);
    return (
      <ChapterRow
        key={chapter.id}
        chapter={chapter}
        completion={completion}
        status={getStatus(chapter, completion)}
        isReachable={isReachable(chapter)}
      />
    );
  }

  return themes.map((theme) => (
    <List key={theme} title={theme}>
      {chapters.filter((chapter) => chapter.theme === theme).map(renderRow)}
    </List>
  ));
}

interface RowProps {
  chapter: CatalogueChapter;
  completion: number;
  status: string;
  isReachable: boolean;
}

/** Memoised, so that coming back to Home renders only the rows that changed. */
const ChapterRow = memo(function ChapterRow({ chapter, completion, status, isReachable }: RowProps): ReactNode {
  const content = useStrings(contentStrings);
  return (
    <Row
      leading={<Ring percent={completion} label={content.completion} />}
      title={chapter.title}
      titleColor={isReachable ? 'text' : 'soft'}
      subtitle={status}
      onPress={() => router.push(chapterHref(chapter.id))}
    />
  );
});

import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { chapterProgress, startedChapters } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTier } from '../../data/entitlement/use-tier';
import { useDownloads } from '../../data/packs/use-downloads';
import { useRecords } from '../../data/records/use-records';
import { useReviewQueue } from '../../data/records/use-review-queue';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Ring } from '../../ui/ring';
import { isWhollyFree } from '../content/course-order';
import { chapterHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { homeStrings } from './strings';

export function ChapterList({ chapters }: { chapters: CatalogueChapter[] }): ReactNode {
  const queue = useReviewQueue();
  const online = useOnline();
  const { onDevice } = useDownloads();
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
            reachable={online || onDevice.has(chapter.id)}
          />
        ))}
    </List>
  ));
}

interface RowProps {
  chapter: CatalogueChapter;
  dueCount: number;
  reachable: boolean;
}

function ChapterRow({ chapter, dueCount, reachable }: RowProps): ReactNode {
  const t = useStrings(homeStrings);
  const content = useStrings(contentStrings);
  const tier = useTier();
  const completion = useRecords((records) => chapterProgress(chapter, records, tier).completion);
  const started = useRecords((records) => startedChapters([chapter], records).length > 0);

  function status(): string {
    if (!reachable) return t.needsConnection;
    if (dueCount > 0) return t.cardsDue(dueCount);
    if (completion === 100) return t.finished;
    if (started) return t.started;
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

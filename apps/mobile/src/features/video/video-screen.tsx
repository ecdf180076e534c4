import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { Video } from '@cahier/core/content/items';
import type { ReactNode } from 'react';
import { useRememberItem } from '../../data/records/use-save';
import { useOnline } from '../../data/use-online';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { OfflineState } from '../../ui/states';
import { Text } from '../../ui/text';
import { itemsOfType } from '../content/course-order';
import { ItemGate } from '../content/gates';
import { ItemRow } from '../content/item-row';
import { chapterHref } from '../content/links';
import { ItemFooter } from '../report/item-footer';
import { videoStrings } from './strings';
import { VideoStage } from './video-stage';

export function VideoScreen({ itemId }: { itemId: string }): ReactNode {
  const t = useStrings(videoStrings);
  if (!useOnline()) {
    return (
      <Screen header={<Header />}>
        <OfflineState title={t.offline} message={t.offlineBody} />
      </Screen>
    );
  }
  return (
    <ItemGate itemId={itemId} type="video">
      {({ item, chapter }) => <VideoPage video={item} chapter={chapter} />}
    </ItemGate>
  );
}

function VideoPage({ video, chapter }: { video: Video; chapter: CatalogueChapter }): ReactNode {
  const t = useStrings(videoStrings);
  useRememberItem(video.id);
  const others = itemsOfType(chapter, 'video').filter(({ id }) => id !== video.id);
  return (
    <Screen header={<Header fallback={chapterHref(chapter.id, 'videos')} />} title={video.title}>
      {video.channel ? <Text color="soft">{t.channel(video.channel)}</Text> : null}
      <VideoStage video={video} />
      <ItemFooter item={video} />
      {others.length > 0 && (
        <List title={t.more}>
          {others.map((item) => (
            <ItemRow key={item.id} item={item} chapterId={chapter.id} />
          ))}
        </List>
      )}
    </Screen>
  );
}

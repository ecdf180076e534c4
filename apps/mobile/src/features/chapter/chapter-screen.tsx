import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import { chapterProgress } from '@cahier/core/study/progress';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChapter } from '../../data/catalogue/use-catalogue';
import { useTier } from '../../data/entitlement/use-tier';
import { usePack } from '../../data/packs/use-pack';
import { useRecords } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { Notice } from '../../ui/notice';
import { PageTitle } from '../../ui/page-title';
import { Ring } from '../../ui/ring';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { TabStrip } from '../../ui/tab-strip';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { WaitingScreen } from '../content/gates';
import { CHAPTER_TABS, type ChapterTab, TAB_OF_TYPE } from '../content/links';
import { contentStrings } from '../content/strings';
import { DownloadToggle } from '../downloads/download-toggle';
import { CardsAction, CardsTab } from './cards-tab';
import { ExercisesTab } from './exercises-tab';
import { LessonsTab, SheetTab, VideosTab } from './list-tabs';
import { NextItemButton } from './next-item-button';
import { QuizAction, QuizTab } from './quiz-tab';
import { chapterStrings } from './strings';

type Part = ComponentType<{ chapter: CatalogueChapter }>;

const PARTS: Record<ChapterTab, { Body: Part; Action?: Part }> = {
  lesson: { Body: LessonsTab, Action: (props) => <NextItemButton {...props} type="lesson" /> },
  sheet: { Body: SheetTab, Action: (props) => <NextItemButton {...props} type="sheet" /> },
  exercises: { Body: ExercisesTab, Action: (props) => <NextItemButton {...props} type="exercise" /> },
  quiz: { Body: QuizTab, Action: QuizAction },
  cards: { Body: CardsTab, Action: CardsAction },
  videos: { Body: VideosTab },
};

export function ChapterScreen({ chapterId, tab }: { chapterId: string; tab?: string }): ReactNode {
  const chapter = useChapter(chapterId);
  if (chapter.status !== 'ready') return <WaitingScreen {...chapter} />;
  return <Chapter chapter={chapter.data} tab={CHAPTER_TABS.find((name) => name === tab) ?? 'lesson'} />;
}

function Chapter({ chapter, tab }: { chapter: CatalogueChapter; tab: ChapterTab }): ReactNode {
  const t = useStrings(chapterStrings);
  const content = useStrings(contentStrings);
  const tier = useTier();
  const completion = useRecords((records) => chapterProgress(chapter, records, tier).completion);
  // The lists need only the catalogue. Asking for the pack now makes the first tap instant.
  const pack = usePack(chapter.id);
  const { Body, Action } = PARTS[tab];
  const isEmpty = !chapter.items.some((item) => TAB_OF_TYPE[item.type] === tab);

  return (
    <Screen
      header={<Header trailing={<DownloadToggle chapterId={chapter.id} />} />}
      footer={Action && <Action chapter={chapter} />}
    >
      <PageTitle title={chapter.title} />
      <View style={styles.heading}>
        <Text variant="title" style={styles.title}>
          {chapter.title}
        </Text>
        <Ring percent={completion} label={content.completion} />
      </View>
      <TabStrip
        label={t.parts}
        options={CHAPTER_TABS.map((value) => ({ value, label: t.tabs[value] }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {pack.status === 'offline' && <Notice icon={WifiOff} tone="warning" title={content.offlineBody} />}
      {isEmpty ? <EmptyState icon={Hourglass} title={content.comingSoon} /> : <Body chapter={chapter} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});

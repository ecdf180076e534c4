import type { ChapterRecord } from '@cahier/core/api/authoring';
import { GRADE_NAMES, GRADES, type Grade } from '@cahier/core/content/grades';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSetting } from '../../../data/records/use-records';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { EmptyState } from '../../../ui/states';
import { useWide } from '../../../ui/use-wide';
import { treeHref } from '../links';
import { layout, TWO_PANES_WIDTH } from '../parts/layout';
import { WaitingScreen } from '../parts/waiting-screen';
import { useChapters } from '../server';
import { consoleStrings } from '../strings';
import { ChapterList } from './chapter-list';
import { ChapterPanel } from './chapter-panel';
import { NO_SEARCH, SearchControls, SearchResults } from './item-search';
import { treeStrings } from './strings';
import { ToolLinks } from './tool-links';

export function ConsoleScreen({ chapterId }: { chapterId?: string }): ReactNode {
  const chapters = useChapters();
  if (chapters.status !== 'ready') return <WaitingScreen {...chapters} />;
  return <Tree chapters={chapters.data} open={chapters.data.find(({ draft }) => draft.id === chapterId)} />;
}

/** Grades and chapters, then a chapter's items: side by side on a wide screen, one after the other on a phone. */
function Tree({ chapters, open }: { chapters: ChapterRecord[]; open?: ChapterRecord }): ReactNode {
  const t = useStrings(treeStrings);
  const { title } = useStrings(consoleStrings);
  const wide = useWide();
  const ownGrade = useSetting('grade');
  const [grade, setGrade] = useState<Grade>(open?.draft.grade ?? ownGrade ?? 'first');
  const [search, setSearch] = useState(NO_SEARCH);

  const controls = (
    <>
      <ToolLinks reports={chapters.reduce((sum, { counts }) => sum + counts.reports, 0)} />
      <SegmentedControl
        label={t.grade}
        options={GRADES.map((value) => ({ value, label: GRADE_NAMES[value] }))}
        value={grade}
        onChange={setGrade}
      />
      <SearchControls search={search} onChange={setSearch} />
    </>
  );
  const openChapter = (id: string) => {
    setSearch(NO_SEARCH);
    if (wide) router.setParams({ chapter: id });
    else router.push(treeHref(id));
  };
  const list = (
    <ChapterList
      grade={grade}
      chapters={chapters.filter(({ draft }) => draft.grade === grade)}
      openId={open?.draft.id}
      onOpen={openChapter}
    />
  );
  const isSearching = search.text.trim() !== '' || search.filters.length > 0;
  const results = isSearching ? <SearchResults grade={grade} search={search} chapters={chapters} /> : undefined;
  const panel = open && <ChapterPanel key={open.draft.id} chapter={open} />;

  if (!wide) {
    return (
      <Screen header={<Header title={title} fallback={open ? treeHref() : '/settings'} />}>
        {panel ?? (
          <>
            {controls}
            {results ?? list}
          </>
        )}
      </Screen>
    );
  }
  return (
    <Screen header={<Header title={title} fallback="/settings" />} scroll={false} maxWidth={TWO_PANES_WIDTH}>
      <View style={layout.panes}>
        <ScrollView style={styles.side} contentContainerStyle={layout.scrolled}>
          {controls}
          {list}
        </ScrollView>
        <ScrollView key={open?.draft.id} style={layout.fill} contentContainerStyle={layout.scrolled}>
          {results ?? panel ?? <EmptyState icon={BookOpen} title={t.pickChapter} message={t.pickChapterBody} />}
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  side: { width: 400, flexGrow: 0 },
});

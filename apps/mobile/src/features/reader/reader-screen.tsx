import type { CatalogueChapter } from '@cahier/core/content/catalogue';
import type { ItemOfType } from '@cahier/core/content/items';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type NativeScrollEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { useRememberItem } from '../../data/records/use-save';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { Header } from '../../ui/header';
import { PageTitle } from '../../ui/page-title';
import { ProgressBar } from '../../ui/progress-bar';
import { headingsOf, type LessonHandle, LessonView } from '../../ui/rich-text/lesson-view';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ItemGate } from '../content/gates';
import { chapterHref } from '../content/links';
import { contentStrings } from '../content/strings';
import { PrintSheetIcon } from '../print/print-sheets-button';
import { ItemFooter } from '../report/item-footer';
import { Contents } from './contents';
import { ReaderAction } from './reader-action';
import { readerStrings } from './strings';

export function ReaderScreen({ itemId }: { itemId: string }): ReactNode {
  return (
    <ItemGate itemId={itemId} type={['lesson', 'sheet']}>
      {({ item, chapter }) => <Reader item={item} chapter={chapter} />}
    </ItemGate>
  );
}

function Reader({ item, chapter }: { item: ItemOfType<'lesson' | 'sheet'>; chapter: CatalogueChapter }): ReactNode {
  const { minutes } = useStrings(contentStrings);
  const scroll = useRef<ScrollView>(null);
  const lesson = useRef<LessonHandle>(null);
  const position = useRef<PositionHandle>(null);
  useRememberItem(item.id);

  return (
    <Screen
      scrollRef={scroll}
      scrollProps={{ onScroll: (event) => position.current?.follow(event.nativeEvent), scrollEventThrottle: 100 }}
      header={
        <Header
          fallback={chapterHref(chapter.id, item.type)}
          trailing={
            <>
              {item.type === 'sheet' && <PrintSheetIcon sheet={item} />}
              <Contents headings={headingsOf(item.body)} onPick={(heading) => lesson.current?.scrollTo(heading)} />
            </>
          }
        >
          <Position ref={position} />
        </Header>
      }
      footer={<ReaderAction item={item} chapter={chapter} />}
    >
      <PageTitle title={item.title} />
      <View style={styles.heading}>
        <Text variant="caption" color="soft">
          {joinFacts(chapter.title, item.minutes !== undefined && minutes(item.minutes))}
        </Text>
        <Text variant="title">{item.title}</Text>
      </View>
      <LessonView ref={lesson} scrollRef={scroll} document={item.body} />
      <ItemFooter item={item} />
    </Screen>
  );
}

interface PositionHandle {
  follow(scroll: NativeScrollEvent): void;
}

/** Holds the position itself, so that scrolling redraws this bar and not the lesson. */
function Position({ ref }: { ref: Ref<PositionHandle> }): ReactNode {
  const t = useStrings(readerStrings);
  const [share, setShare] = useState(0);
  useImperativeHandle(ref, () => ({
    follow({ contentOffset, contentSize, layoutMeasurement }) {
      const travel = Math.max(1, contentSize.height - layoutMeasurement.height);
      setShare(Math.min(1, Math.max(0, contentOffset.y / travel)));
    },
  }));
  return <ProgressBar value={share} label={t.position} />;
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});

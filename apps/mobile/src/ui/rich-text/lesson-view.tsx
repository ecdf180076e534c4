import type { Document } from '@cahier/richtext/document';
import { inlineText } from '@cahier/richtext/plain-text';
import {
  type ReactNode,
  type Ref,
  type RefObject,
  startTransition,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { BlockView } from './block-view';
import { useLook } from './look';

/** About one screen. */
const BLOCKS_PER_BATCH = 6;

/** `title` spells its formulas out; `document` draws them. */
export type Heading = { index: number; level: 1 | 2 | 3; title: string; document: Document };

export interface LessonHandle {
  scrollTo(heading: Heading): void;
}

interface Props {
  document: Document;
  /** The scroll view of which the lesson is a direct child. */
  scrollRef?: RefObject<ScrollView | null>;
  ref?: Ref<LessonHandle>;
  /** Called once every block is mounted, and the page has its full height. */
  onComplete?: () => void;
}

export function headingsOf({ blocks, glyphs }: Document): Heading[] {
  return blocks.flatMap((block, index): Heading[] => {
    if (block.type !== 'heading') return [];
    const { level, content } = block;
    return [
      { index, level, title: inlineText(content), document: { blocks: [{ type: 'paragraph', content }], glyphs } },
    ];
  });
}

/** A long document: the first screen paints at once and the rest follows. Give it a `key` per lesson. */
export function LessonView({ document, scrollRef, ref, onComplete }: Props): ReactNode {
  const look = useLook(document, {});
  const [mounted, setMounted] = useState(BLOCKS_PER_BATCH);
  const [target, setTarget] = useState<{ index: number }>();
  const lesson = useRef<View>(null);
  const top = useRef(0);
  const headings = useRef(new Map<number, View | null>());
  const isComplete = mounted >= document.blocks.length;

  useEffect(() => {
    if (isComplete) return;
    const frame = requestAnimationFrame(() => startTransition(() => setMounted((count) => count + BLOCKS_PER_BATCH)));
    return () => cancelAnimationFrame(frame);
  }, [mounted, isComplete]);

  useEffect(() => {
    if (isComplete) onComplete?.();
  }, [isComplete, onComplete]);

  useImperativeHandle(ref, () => ({
    scrollTo({ index }) {
      setMounted(Infinity);
      setTarget({ index });
    },
  }));

  // Measured on demand: unfolding a proof moves the headings below it.
  useEffect(() => {
    if (!target || !lesson.current) return;
    headings.current.get(target.index)?.measureLayout(lesson.current, (_x, y) => {
      scrollRef?.current?.scrollTo({ y: top.current + y - space.sm, animated: false });
    });
  }, [target, scrollRef]);

  return (
    <View
      ref={lesson}
      aria-busy={!isComplete}
      style={styles.blocks}
      onLayout={(event) => {
        top.current = event.nativeEvent.layout.y;
      }}
    >
      {document.blocks.slice(0, mounted).map((block, index) =>
        block.type === 'heading' ? (
          <View
            key={index}
            collapsable={false}
            style={index > 0 && (block.level === 3 ? styles.subsection : styles.section)}
            ref={(view) => {
              headings.current.set(index, view);
            }}
          >
            <BlockView block={block} look={look} />
          </View>
        ) : (
          <BlockView key={index} block={block} look={look} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  section: { marginTop: space.xl },
  subsection: { marginTop: space.sm },
});

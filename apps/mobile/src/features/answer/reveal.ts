import { createContext, type RefObject, use, useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';

type Reveal = (view: View) => void;

export const RevealContext = createContext<Reveal | undefined>(undefined);

/** Scrolls just enough to show a view, or its top if it is too tall. */
export function useScrollReveal(): {
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  reveal: Reveal;
} {
  const scrollRef = useRef<ScrollView>(null);
  const offset = useRef(0);
  const animated = !useReducedMotion();

  const reveal = useCallback<Reveal>(
    (view) =>
      scrollRef.current?.getNativeScrollRef()?.measureInWindow((_frameLeft, frameTop, _frameWidth, frameHeight) =>
        view.measureInWindow((_left, top, _width, height) => {
          const roomAbove = top - frameTop - space.sm;
          const overflow = top + height + space.lg - (frameTop + frameHeight);
          const distance = Math.min(roomAbove, Math.max(0, overflow));
          if (distance !== 0) scrollRef.current?.scrollTo({ y: offset.current + distance, animated });
        }),
      ),
    [animated],
  );
  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
  return { scrollRef, scrollProps, reveal };
}

/** A ref whose view is scrolled into sight each time `cue` takes a new value that is not falsy. */
export function useRevealed(cue: unknown): RefObject<View | null> {
  const ref = useRef<View>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (!cue) return;
    const frame = requestAnimationFrame(() => ref.current && reveal?.(ref.current));
    return () => cancelAnimationFrame(frame);
  }, [cue, reveal]);
  return ref;
}

/** The same, but a view that has only just appeared stays where it is. */
export function useRevealedOnChange(value: string | number): RefObject<View | null> {
  const [first] = useState(value);
  return useRevealed(value !== first && String(value));
}

import { createContext, type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import { Screen } from '../../../ui/screen';

export type Follow = (editorScroll: NativeScrollEvent) => void;

/** Given by the editor, which calls it as its text scrolls. */
export const FollowContext = createContext<Ref<Follow>>(null);

/** A page of the preview that keeps roughly level with the text being edited. */
export function FollowingPage({ children }: { children: ReactNode }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const heights = useRef({ content: 0, frame: 0 });
  useImperativeHandle(
    use(FollowContext),
    (): Follow =>
      ({ contentOffset, contentSize, layoutMeasurement }) => {
        const share = contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);
        scroll.current?.scrollTo({ y: share * (heights.current.content - heights.current.frame), animated: false });
      },
  );
  return (
    <Screen
      scrollRef={scroll}
      scrollProps={{
        onContentSizeChange: (_width, height) => (heights.current.content = height),
        onLayout: ({ nativeEvent }) => (heights.current.frame = nativeEvent.layout.height),
      }}
    >
      {children}
    </Screen>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../icon';
import { scrollRegionProps } from '../keyboard-access';
import { radius, space, useTheme } from '../theme';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls what is too wide. Phones hide their scroll bars, so it draws its own whenever a part is out of sight. */
export function SideScroll({ style, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [visible, setVisible] = useState(0);
  const [whole, setWhole] = useState(0);
  const [offset, setOffset] = useState(0);
  const overflows = visible > 0 && whole > visible + 2;
  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        {...(overflows && scrollRegionProps)}
        horizontal
        nestedScrollEnabled
        alwaysBounceHorizontal={false}
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
        onLayout={(event) => setVisible(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setWhole(width)}
        onScroll={(event) => setOffset(event.nativeEvent.contentOffset.x)}
      >
        {children}
      </ScrollView>
      {overflows ? (
        <View aria-hidden testID="side-scroll-cue" style={styles.cue}>
          <Icon icon={ChevronLeft} size={14} color="ink" />
          <View style={[styles.track, { backgroundColor: colors.line }]}>
            <View
              style={[
                styles.thumb,
                {
                  backgroundColor: colors.ink,
                  left: `${(100 * offset) / whole}%`,
                  width: `${(100 * visible) / whole}%`,
                },
              ]}
            />
          </View>
          <Icon icon={ChevronRight} size={14} color="ink" />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', flexShrink: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  cue: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 2, paddingVertical: space.xs },
  track: { width: 72, borderRadius: radius.pill, overflow: 'hidden' },
  thumb: { height: 4, borderRadius: radius.pill },
});

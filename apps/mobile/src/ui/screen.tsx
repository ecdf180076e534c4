import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scrollRegionProps } from './keyboard-access';
import { useScreenFocus } from './use-screen-focus';
import { PageTitle } from './page-title';
import { Text } from './text';
import { sizes, space, useTheme } from './theme';

interface Props {
  /** A large title at the top of the content. */
  title?: string;
  /** Stays above the content: usually a `Header`. */
  header?: ReactNode;
  /** Stays under the thumb: the main action. */
  footer?: ReactNode;
  /** Like the footer, but from edge to edge on a sunken ground: a keypad. */
  tray?: ReactNode;
  /** With `false`, the content fills the screen and scrolls its own parts. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  maxWidth?: number;
  children: ReactNode;
}

export function Screen(props: Props): ReactNode {
  const { title, header, footer, tray, scroll = true, scrollRef, scrollProps, maxWidth = sizes.column } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentRef = useScreenFocus();
  const column = [styles.column, { maxWidth }];
  const contentStyle = [
    column,
    styles.content,
    { paddingTop: header ? space.xs : space.xl, paddingBottom: space.lg + (footer || tray ? 0 : insets.bottom) },
  ];
  const content = (
    <View ref={contentRef} tabIndex={-1} style={[contentStyle, !scroll && styles.fill]}>
      {title ? (
        <>
          <PageTitle title={title} />
          <Text variant="title">{title}</Text>
        </>
      ) : null}
      {props.children}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header ? <View style={column}>{header}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          {...scrollRegionProps}
          {...scrollProps}
          contentContainerStyle={styles.grow}
        >
          {content}
        </ScrollView>
      ) : (
        content
      )}
      {footer ? (
        <View style={[column, styles.footer, { paddingBottom: tray ? space.sm : Math.max(insets.bottom, space.lg) }]}>
          {footer}
        </View>
      ) : null}
      {tray ? (
        <View style={{ backgroundColor: colors.well, paddingBottom: insets.bottom }}>
          <View style={column}>{tray}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  // The content takes the focus on arrival but is not a control, so it has no focus ring.
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, outlineStyle: 'solid', outlineWidth: 0 },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});

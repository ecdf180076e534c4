import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle, View, type ViewStyle } from 'react-native';

interface WordTextProps {
  /** The paragraph's style. */
  style: TextStyle;
  children: string;
}

/** What a row passes down to its words. On a phone, text inherits nothing from a view. */
export const inheritedStyle: (style: TextStyle) => ViewStyle | undefined = () => undefined;

export function WordText({ style, children }: WordTextProps): ReactNode {
  return (
    <Text allowFontScaling={false} style={[styles.text, style]}>
      {children}
    </Text>
  );
}

export function WordGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  group: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});

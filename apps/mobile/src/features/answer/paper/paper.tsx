import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { space, useTheme } from '../../../ui/theme';

const MARGIN_WIDTH = 40;

/** A page of an exercise book: ruled, with a red margin for the marks. */
export function Paper({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.paper}>
      {children}
      <View style={[styles.margin, { backgroundColor: colors.margin }]} />
    </Card>
  );
}

/** One ruled line, which grows with what is written on it. */
export function PaperLine({ mark, children }: { mark?: ReactNode; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, { borderColor: colors.rule }]}>
      <View style={styles.mark}>{mark}</View>
      <View style={styles.writing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { padding: 0, paddingBottom: space.md, gap: 0, overflow: 'hidden' },
  margin: { position: 'absolute', top: 0, bottom: 0, left: MARGIN_WIDTH, width: 1, pointerEvents: 'none' },
  line: { minHeight: 52, flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  mark: { width: MARGIN_WIDTH, alignItems: 'center' },
  writing: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { fonts, space, useTheme } from '../../ui/theme';
import { onboardingStrings } from './strings';

const MARGIN_WIDTH = 48;

/** Each line is the text before the unknown, then the text after it. */
const WORKING = [
  ['3(', ' − 2) = 15'],
  ['3', ' − 6 = 15'],
  ['3', ' = 21'],
  ['', ' = 7'],
];

/** The welcome picture: what the app does, on the paper that it is named after. */
export function SamplePage(): ReactNode {
  const t = useStrings(onboardingStrings);
  const { colors } = useTheme();
  return (
    <Card accessible role="img" aria-label={t.sample} style={styles.page}>
      {WORKING.map(([before, after], index) => {
        const isAnswer = index === WORKING.length - 1;
        const color = isAnswer ? 'onHighlighter' : 'ink';
        return (
          <View key={after} style={[styles.line, { borderColor: colors.rule }]}>
            <View style={styles.tick}>{index > 0 && <Icon icon={Check} color="right" />}</View>
            <View style={[styles.writing, isAnswer && { backgroundColor: colors.highlighter }]}>
              <Text color={color} allowFontScaling={false} style={styles.maths}>
                {before}
                <Text color={color} style={[styles.maths, styles.unknown]}>
                  x
                </Text>
                {after}
              </Text>
            </View>
          </View>
        );
      })}
      <View style={[styles.margin, { backgroundColor: colors.margin }]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: 0,
    padding: 0,
    paddingTop: space.sm,
    paddingBottom: space.xl,
    marginHorizontal: space.sm,
    transform: [{ rotate: '-2deg' }],
  },
  line: { height: 48, flexDirection: 'row', alignItems: 'center', gap: space.sm, borderBottomWidth: 1 },
  tick: { width: MARGIN_WIDTH, alignItems: 'center' },
  writing: { paddingHorizontal: space.sm, borderRadius: 6 },
  maths: { fontSize: 22, lineHeight: 32 },
  unknown: { fontFamily: fonts.italic },
  margin: { position: 'absolute', top: 0, bottom: 0, left: MARGIN_WIDTH, width: 1.5 },
});

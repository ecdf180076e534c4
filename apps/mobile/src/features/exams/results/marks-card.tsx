import { PAPER_POINTS } from '@cahier/core/exams/blueprints';
import { totalOf } from '@cahier/core/exams/points';
import { pastAttempts } from '@cahier/core/exams/results';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useRecords } from '../../../data/records/use-records';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { examStrings } from '../strings';
import { useMarkFormat } from '../use-mark-format';
import { LargeMark } from './marks';

const CHART = { width: 112, height: 64, margin: 6, marks: 8 };

/** On Progress: the last mock mark, and the curve of those before it. */
export function MarksCard(): ReactNode {
  const t = useStrings(examStrings);
  const format = useMarkFormat();
  const attempts = useRecords(pastAttempts);
  const last = attempts.at(-1);
  if (!last) return null;
  const marks = attempts.slice(-CHART.marks).map((attempt) => totalOf(attempt).points);
  return (
    <Touchable onPress={() => router.push('/exams')}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <Text variant="caption" color="soft">
            {t.last}
          </Text>
          <LargeMark mark={totalOf(last)} fontSize={28} />
          <Text variant="caption" color="soft">
            {t.ofWhichSelfMarked(format.number(last.selfMarked.points))}
          </Text>
        </View>
        {marks.length > 1 ? (
          <View accessible role="img" aria-label={t.chart(marks.map(format.number).join(' ; '))}>
            <Curve marks={marks} />
          </View>
        ) : (
          <Icon icon={ChevronRight} size={18} color="soft" />
        )}
      </Card>
    </Touchable>
  );
}

/** Always from 0 to 20, over a dashed line at the pass mark, so that a small change looks small. */
function Curve({ marks }: { marks: number[] }): ReactNode {
  const { colors } = useTheme();
  const { width, height, margin } = CHART;
  const points = marks.map((mark, index) => ({
    x: margin + (index / (marks.length - 1)) * (width - 2 * margin),
    y: height - margin - (mark / PAPER_POINTS) * (height - 2 * margin),
  }));
  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={height / 2} y2={height / 2} stroke={colors.outline} strokeDasharray={[2, 4]} />
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.ink}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={index === points.length - 1 ? 5 : 2.5} fill={colors.ink} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});

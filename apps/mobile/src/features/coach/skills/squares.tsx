import { levelOn, MASTERED_LEVEL } from '@cahier/core/coach/mastery';
import type { Student } from '@cahier/core/coach/student';
import type { Skill } from '@cahier/core/content/source';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { useTheme } from '../../../ui/theme';
import { skillStrings } from './strings';

const SIDE = 14;

/** Each square fills from the bottom, by its share from 0 to 1, so that no colour has to be told from another. */
export function Squares({ shares, label }: { shares: number[]; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {shares.map((share, index) => (
        <View key={index} style={[styles.square, { backgroundColor: colors.line }]}>
          {share > 0 && <View style={{ height: share * SIDE, backgroundColor: colors.ink }} />}
        </View>
      ))}
    </View>
  );
}

/** A chapter's skills at a glance: a square for each. */
export function SkillSquares({
  skills,
  student: { masteries, today },
}: {
  skills: Skill[];
  student: Student;
}): ReactNode {
  const t = useStrings(skillStrings);
  if (skills.length === 0) return null;
  const shares = skills.map(({ id }) => levelOn(masteries.get(id), today) / MASTERED_LEVEL);
  return <Squares shares={shares} label={t.mastered(shares.filter((share) => share === 1).length, skills.length)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 3, marginVertical: 3, maxWidth: '100%' },
  square: { width: SIDE, height: SIDE, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: 4 },
});

import { countUnlocks, UNLOCK_KINDS } from '@cahier/core/billing/unlocks';
import { GRADE_NAMES } from '@cahier/core/content/grades';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useSetting } from '../../data/records/use-records';
import { formatNumber } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useTutorStatus } from '../tutor/use-tutor-status';
import { premiumStrings } from './strings';

/** What Premium adds to the student's own grade, counted from the catalogue. */
export function Unlocks(): ReactNode {
  const t = useStrings(premiumStrings);
  const language = useLanguage();
  const grade = useSetting('grade');
  const chapters = useCatalogue().data?.chapters ?? [];
  const counts = countUnlocks(chapters.filter((chapter) => !grade || chapter.grade === grade));
  // The status is unknown to a guest, who must sign in before buying.
  const isTutorOff = useTutorStatus().data?.provider === null;
  return (
    <>
      <Text color="soft">{t.pitch(grade ? GRADE_NAMES[grade] : undefined)}</Text>
      <Card tone="ink" style={styles.card}>
        {UNLOCK_KINDS.filter((kind) => counts[kind] > 0).map((kind) => (
          <View key={kind} accessible style={styles.figure}>
            <Text variant="heading" color="ink">
              {formatNumber(counts[kind], language)}
            </Text>
            <Text variant="caption">{t.unlocks[kind][counts[kind] > 1 ? 1 : 0]}</Text>
          </View>
        ))}
        {!isTutorOff && (
          <View style={styles.ai}>
            <Icon icon={Sparkles} size={20} color="ink" />
            <Text variant="caption" style={styles.words}>
              {t.ai(TUTOR_LIMITS.daily.premium, TUTOR_LIMITS.daily.free)}
            </Text>
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  figure: { flexBasis: '45%', flexGrow: 1 },
  ai: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
